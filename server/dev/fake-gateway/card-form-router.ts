import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express, { type Request, type Response, Router } from 'express';
import { z } from 'zod';
import type { Clock } from '../../src/adapters/clock.ts';
import { formatCustomerMoney } from '../../src/domain/money.ts';
import { parseInput } from '../../src/http/parse-input.ts';
import { getPageLocale } from '../../src/web/customer/send-customer-page.ts';
import { cardFormText } from './card-form-text.ts';
import type { IntentRegistry } from './fake-intent.ts';
import { type CardFields, checkCardFields, findCardOutcome, TEST_CARDS } from './test-cards.ts';

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));
const eta = new Eta({ views: resolvePath('./web'), cache: true });

const submissionSchema = z.object({
  cardNumber: z.string().default(''),
  expiry: z.string().default(''),
  securityCode: z.string().default(''),
  /** The button pressed on the bank's page. */
  bankAnswer: z.enum(['authorize', 'refuse']).optional(),
});

interface FormState {
  card?: CardFields;
  validity?: ReturnType<typeof checkCardFields>;
  failure?: keyof typeof cardFormText.es.failures;
}

type FormRequest = Request<{ id: string }>;

/** The pages that a customer sees inside the payment page's frame. */
export function createCardFormRouter(intents: IntentRegistry, clock: Clock): Router {
  function sendPage(request: FormRequest, response: Response, name: string, state: FormState = {}) {
    const intent = intents.get(request.params.id);
    if (intent.state !== 'pending') return response.redirect(303, intent.returnUrl);
    const locale = getPageLocale(request, intent.locale);
    const amount = formatCustomerMoney(intent.amountMxn);
    const text = cardFormText[locale];
    response.set('Cache-Control', 'no-store');
    response.send(eta.render(name, { ...state, locale, amount, text, testCards: TEST_CARDS }));
  }

  async function submitCard(request: FormRequest, response: Response) {
    const { bankAnswer, ...card } = parseInput(submissionSchema, request.body ?? {});
    const sendForm = (state: FormState) => sendPage(request, response, 'card-form', state);
    const validity = checkCardFields(card, clock.getTime());
    if (Object.values(validity).includes(false)) return sendForm({ card, validity });

    const outcome = findCardOutcome(card.cardNumber);
    if (outcome === 'declined') return sendForm({ card, failure: 'declined' });
    if (outcome === 'authenticated') {
      if (!bankAnswer) return sendPage(request, response, 'bank-authentication', { card });
      if (bankAnswer === 'refuse') return sendForm({ card, failure: 'notAuthenticated' });
    }
    await intents.changeState(request.params.id, 'succeeded');
    response.redirect(303, intents.get(request.params.id).returnUrl);
  }

  return Router()
    .use('/assets', express.static(resolvePath('./web')))
    .use('/icons', express.static(resolvePath('../../node_modules/ionicons/dist/svg')))
    .use('/static', express.static(resolvePath('../../src/web/static')))
    .use(
      '/static/fonts',
      express.static(resolvePath('../../node_modules/@fontsource/ibm-plex-sans/files')),
    )
    .get('/card-forms/:id', (request, response) => sendPage(request, response, 'card-form'))
    .post('/card-forms/:id', express.urlencoded(), submitCard);
}
