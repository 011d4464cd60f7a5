import { z } from 'zod';
import { emailSchema } from '../../../http/field-schemas.ts';
import { consumeRateLimit } from '../../../http/rate-limit.ts';
import { SIGN_IN_RATE_LIMIT } from '../../../modules/accounts/routes.ts';
import { codeSchema } from '../../../modules/accounts/schemas.ts';
import {
  CONSOLE_SESSION_LIFETIME_MS,
  deleteConsoleSession,
} from '../../../modules/operators/console-sessions.ts';
import { requestConsoleCode, signInToConsole } from '../../../modules/operators/console-sign-in.ts';
import { clearCookie, getCsrfToken, readCookie, setCookie } from '../cookies.ts';
import { definePage, type OperatorContext } from '../define-page.ts';
import { buildNavigation } from '../navigation.ts';
import { parseForm } from '../parse-form.ts';
import type { Field, View } from '../view.ts';

/** Only a console path may follow sign-in, so that a link cannot redirect to another site. */
const nextUrlSchema = z
  .string()
  .max(2000)
  .regex(/^\/console\/[!-~]*$/)
  .catch('/console');

const homePage = definePage({
  path: '/',
  access: 'scanner',
  render: async ({ operator }) => ({
    redirectUrl: operator.role === 'admin' ? '/console/overview' : '/console/check-in',
  }),
});

const emailPage = definePage({
  path: '/sign-in',
  access: 'public',
  query: z.object({ next: nextUrlSchema, email: emailSchema.optional() }),
  render: ({ text, query }) => {
    const emailField: Field = {
      name: 'email',
      control: 'email',
      label: text.common.email,
      value: query.email,
      attributes: { autocomplete: 'email', autofocus: '' },
    };
    return {
      title: text.signIn.title,
      subtitle: text.signIn.subtitle,
      blocks: [
        { type: 'form', groups: [{ fields: [emailField] }], submitLabel: text.signIn.sendCode },
      ],
    };
  },
  submit: async ({ dependencies, locale, request, query, form }) => {
    const { email } = parseForm(z.object({ email: emailSchema }), form);
    await consumeRateLimit(dependencies, SIGN_IN_RATE_LIMIT, request.ip);
    await requestConsoleCode(dependencies, email, locale);
    return { redirectUrl: `/console/sign-in/code?${new URLSearchParams({ ...query, email })}` };
  },
});

const codePage = definePage({
  path: '/sign-in/code',
  access: 'public',
  query: z.object({ next: nextUrlSchema, email: emailSchema }),
  render: ({ text, query }) => {
    const codeField: Field = {
      name: 'code',
      label: text.signIn.code,
      attributes: {
        class: 'code-input',
        inputmode: 'numeric',
        autocomplete: 'one-time-code',
        autofocus: '',
      },
    };
    const emailPageUrl = `/console/sign-in?${new URLSearchParams(query)}`;
    return {
      title: text.signIn.codeTitle,
      subtitle: text.signIn.codeSubtitle(query.email),
      blocks: [
        { type: 'form', groups: [{ fields: [codeField] }], submitLabel: text.signIn.submit },
        { type: 'links', items: [{ label: text.signIn.requestAnother, href: emailPageUrl }] },
      ],
    };
  },
  submit: async (context) => {
    const { dependencies, request, query, form } = context;
    const { code } = parseForm(z.object({ code: codeSchema }), form);
    await consumeRateLimit(dependencies, SIGN_IN_RATE_LIMIT, request.ip);
    const token = await signInToConsole(dependencies, { email: query.email, code });
    setCookie(context, 'sacbe_session', token, CONSOLE_SESSION_LIFETIME_MS);
    return { redirectUrl: query.next };
  },
});

/** forms.js requests this before it submits a form, which may be older than the session. */
const csrfTokenPage = definePage({
  path: '/csrf-token',
  access: 'scanner',
  render: async (context) => {
    context.response.json({ csrfToken: getCsrfToken(context) });
    return undefined;
  },
});

function renderMenu({ operator, text }: OperatorContext): View {
  const { links } = buildNavigation(operator.role, text, '');
  return {
    title: text.sections.menu,
    isNarrow: true,
    blocks: [{ type: 'links', items: links }, { type: 'account' }],
  };
}

const menuPage = definePage({ path: '/menu', access: 'scanner', render: renderMenu });

const signOutPage = definePage({
  path: '/sign-out',
  access: 'scanner',
  render: renderMenu,
  submit: async (context) => {
    const token = readCookie(context.request, 'sacbe_session') ?? '';
    await deleteConsoleSession(context.dependencies.db, token);
    clearCookie(context, 'sacbe_session');
    return { redirectUrl: '/console/sign-in', notice: 'signedOut' };
  },
});

export const sessionPages = [homePage, emailPage, codePage, csrfTokenPage, menuPage, signOutPage];
