import type { ApiError } from '../../errors.ts';
import { toApiError } from '../../http/handle-errors.ts';
import { renderTemplate } from '../../rendering/render-template.ts';
import { generateToken } from '../../tokens.ts';
import { setPageHeaders } from '../page-headers.ts';
import { clearCookie, getCsrfToken, readCookie } from './cookies.ts';
import type { RequestContext } from './create-context.ts';
import type { FormValues } from './define-page.ts';
import { buildNavigation } from './navigation.ts';
import type { Block, View } from './view.ts';

export interface RefusedForm {
  values: FormValues;
  error: ApiError;
}

/** The entry of `texts` for a key that comes from outside the type system, such as an error code. */
export function findText(texts: Record<string, string>, key: string): string | undefined {
  return Object.hasOwn(texts, key) ? texts[key] : undefined;
}

function consumeNotice(context: RequestContext): Block | undefined {
  const message = findText(context.text.notices, readCookie(context.request, 'sacbe_notice') ?? '');
  if (!message) return undefined;
  clearCookie(context, 'sacbe_notice');
  return { type: 'banner', tone: 'success', message };
}

/** A list that is typed into one field takes its items' errors: `slots.2` belongs to `slots`. */
function findFieldName(fieldNames: string[], errorPath: string): string | undefined {
  const listPath = errorPath.replace(/\.\d+/g, '');
  return (
    fieldNames.find((name) => name === errorPath) ??
    fieldNames.find((name) => `${name}.`.startsWith(`${listPath}.`))
  );
}

/** Assigns each error to its field. The banner explains an error that no visible field has. */
function describeRefusal({ text }: RequestContext, view: View, { error }: RefusedForm) {
  const fieldNames = [...view.blocks, ...(view.asideBlocks ?? [])]
    .flatMap((block) => (block && block.type === 'form' ? block.groups : []))
    .flatMap((group) => group.fields.filter((field) => field.control !== 'hidden'))
    .map((field) => field.name);
  const fieldMessages = new Map<string, string>();
  let message = findText(text.errors, error.code) ?? text.errors.internal_error;
  for (const { path, code } of error.extra.fieldErrors ?? []) {
    const fieldMessage = findText(text.errors, code) ?? text.errors.invalid;
    const name = findFieldName(fieldNames, path);
    if (name) fieldMessages.set(name, fieldMessage);
    else message = fieldMessage;
  }
  const isOnlyFieldInvalid = fieldNames.length === 1 && fieldMessages.size === 1;
  const banner: Block = { type: 'banner', tone: 'danger', message };
  return { banner: isOnlyFieldInvalid ? undefined : banner, fieldMessages };
}

export function sendView(context: RequestContext, view: View, refusedForm?: RefusedForm): void {
  const { locale, text, operator, request, response } = context;
  const [path = '', queryString] = request.originalUrl.split('?');
  const refusal = refusedForm && describeRefusal(context, view, refusedForm);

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
