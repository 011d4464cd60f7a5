import type { ApiError } from '../../errors.ts';
import { toApiError } from '../../http/handle-errors.ts';
import { findText } from '../../i18n/console/console-text.ts';
import { renderTemplate } from '../../rendering/render-template.ts';
import { generateToken } from '../../tokens.ts';
import { setPageHeaders } from '../page-headers.ts';
import { clearCookie, getCsrfToken, readCookie } from './cookies.ts';
import type { RequestContext } from './create-context.ts';
import type { FormValues } from './define-page.ts';
import { describeRefusal } from './describe-refusal.ts';
import { buildNavigation } from './navigation.ts';
import type { Block, View } from './view.ts';

export interface RefusedForm {
  values: FormValues;
  error: ApiError;
}

function consumeNotice(context: RequestContext): Block | undefined {
  const message = findText(context.text.notices, readCookie(context.request, 'sacbe_notice') ?? '');
  if (!message) return undefined;
  clearCookie(context, 'sacbe_notice');
  return { type: 'banner', tone: 'success', message };
}

export function sendView(context: RequestContext, view: View, refusedForm?: RefusedForm): void {
  const { locale, text, operator, request, response } = context;
  const [path = '', queryString] = request.originalUrl.split('?');
  const refusal = refusedForm && describeRefusal(text, view, refusedForm.error);

  /** The current URL with `changes` applied to its query; an empty value removes a parameter. */
  const buildUrl = (changes: Record<string, string>) => {
    const query = { ...Object.fromEntries(new URLSearchParams(queryString)), lang: '', ...changes };
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== ''));
    return search.size > 0 ? `${path}?${search}` : path;
  };

  setPageHeaders(response);
  response.send(
    renderTemplate('console/page', {
      view,
      locale,
      text,
      operator,
      path,
      buildUrl,
      hasCursor: Boolean(request.query.cursor),
      navigation: operator && buildNavigation(operator.role, text, path),
      banner: refusal?.banner ?? consumeNotice(context),
      fieldMessages: refusal?.fieldMessages,
      submittedValues: refusedForm?.values,
      csrfToken: getCsrfToken(context),
      submissionId: generateToken(),
    }),
  );
}

export function sendErrorView(context: RequestContext, error: unknown): void {
  const { status } = toApiError(error, context.dependencies.logger);
  const { forbidden, notFound, failure, goHome } = context.text.errorPages;
  const errorText = status === 403 ? forbidden : status < 500 ? notFound : failure;
  context.response.status(errorText === notFound ? 404 : status);
  sendView(context, {
    title: errorText.heading,
    blocks: [
      {
        type: 'empty-state',
        iconName: status === 403 ? 'lockClosed' : 'compass',
        title: errorText.title,
        message: errorText.message,
        action: { label: goHome, href: '/console' },
      },
    ],
  });
}
