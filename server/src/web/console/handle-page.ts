import { hash } from 'node:crypto';
import express from 'express';
import { ApiError } from '../../errors.ts';
import { toApiError } from '../../http/handle-errors.ts';
import { MAX_JSON_KILOBYTES } from '../../http/mount-routes.ts';
import { parseInput } from '../../http/parse-input.ts';
import { readUpload } from '../../http/read-upload.ts';
import { runMiddleware } from '../../http/run-middleware.ts';
import { findOperatorBySession } from '../../modules/operators/console-sessions.ts';
import { submitOnce } from '../../modules/operators/submit-once.ts';
import { isSameSecret } from '../../tokens.ts';
import { getCsrfToken, readCookie, setCookie } from './cookies.ts';
import type { RequestContext } from './create-context.ts';
import type { FormValues, Page, Redirect } from './define-page.ts';
import { readText } from './form-values.ts';
import { parseForm } from './parse-form.ts';
import { type RefusedForm, sendErrorView, sendView } from './send-view.ts';
import type { View } from './view.ts';

type PageContext = Parameters<Page['render']>[0];

const parseUrlEncoded = express.urlencoded({ limit: MAX_JSON_KILOBYTES * 1024 });

/** Equal for a repetition of the same form with the same input, also in a later session. */
function hashSubmission(path: string, form: FormValues, files: Record<string, Buffer>): string {
  const { csrfToken: _csrfToken, ...values } = form;
  const fileHashes = Object.values(files).map((content) => hash('sha256', content));
  return hash('sha256', JSON.stringify([path, values, fileHashes]));
}

async function submitForm(page: Page, context: PageContext): Promise<View | Redirect> {
  const { dependencies, request, response } = context;
  const files = page.upload ? await readUpload(request, response, page.upload) : {};
  if (!page.upload) await runMiddleware(parseUrlEncoded, request, response);
  const form: FormValues = request.body ?? {};
  if (!isSameSecret(String(form.csrfToken), getCsrfToken(context))) {
    throw new ApiError(403, 'invalid_csrf_token', 'csrfToken does not match the session');
  }

  const submit = async () => {
    if (!page.submit) throw new Error(`Page ${page.path} has no submit handler`);
    return page.submit({ ...context, form, files });
  };
  if (page.access === 'public' || !readText(form, 'submissionId')) return submit();
  return submitOnce(dependencies, hashSubmission(request.path, form, files), submit);
}

function sendResult(context: RequestContext, result?: View | Redirect, form?: RefusedForm): void {
  if (!result) return;
  if (!('redirectUrl' in result)) return sendView(context, result, form);
  if (result.notice) setCookie(context, 'sacbe_notice', result.notice);
  context.response.redirect(303, result.redirectUrl);
}

async function runPage(page: Page, requestContext: RequestContext): Promise<void> {
  const { dependencies, request, response } = requestContext;
  const context = {
    ...requestContext,
    params: page.params && parseInput(page.params, request.params),
    query: page.query && parseForm(page.query, request.query),
  };
  if (request.method !== 'POST') return sendResult(context, await page.render(context));
  try {
    sendResult(context, await submitForm(page, context));
  } catch (thrownError) {
    const error = toApiError(thrownError, dependencies.logger);
    response.status(error.status);
    const view = await page.render({ ...context, refusal: error });
    sendResult(context, view, { values: request.body ?? {}, error });
  }
}

/** Authenticates the request, checks the operator's role, and answers with the page or its error. */
export async function handlePage(page: Page, context: RequestContext): Promise<void> {
  const { dependencies, request, response } = context;
  const sessionToken = readCookie(request, 'sacbe_session');
  const operator =
    sessionToken && page.access !== 'public'
      ? await findOperatorBySession(dependencies, sessionToken)
      : undefined;
  if (page.access !== 'public' && !operator) {
    const query = new URLSearchParams({ next: request.originalUrl });
    return response.redirect(303, `/console/sign-in?${query}`);
  }

  try {
    if (page.access === 'admin' && operator?.role !== 'admin') {
      throw new ApiError(403, 'forbidden', `Page requires role admin, received ${operator?.role}`);
    }
    await runPage(page, { ...context, operator });
  } catch (error) {
    sendErrorView({ ...context, operator }, error);
  }
}
