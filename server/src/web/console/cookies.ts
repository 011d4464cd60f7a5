import type { CookieOptions, Request } from 'express';
import { generateToken, signMessage } from '../../tokens.ts';
import type { BaseContext } from './define-page.ts';

type CookieName = 'sacbe_session' | 'sacbe_visitor' | 'sacbe_locale' | 'sacbe_notice';
type CookieContext = Pick<BaseContext, 'dependencies' | 'response'>;

function getCookieOptions({ dependencies }: CookieContext): CookieOptions {
  const secure = dependencies.config.PUBLIC_URL.startsWith('https:');
  return { httpOnly: true, sameSite: 'lax', secure, path: '/console' };
}

export function readCookie(request: Request, name: CookieName): string | undefined {
  // cookie-parser turns a value that starts with `j:` into an object.
  const value: unknown = request.cookies[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function setCookie(
  context: CookieContext,
  name: CookieName,
  value: string,
  lifetimeMs?: number,
): void {
  context.response.cookie(name, value, { ...getCookieOptions(context), maxAge: lifetimeMs });
}

export function clearCookie(context: CookieContext, name: CookieName): void {
  context.response.clearCookie(name, getCookieOptions(context));
}

/** Bound to the session cookie or, before sign-in, to a visitor cookie that this call sets. */
export function getCsrfToken(context: BaseContext): string {
  const { dependencies, request } = context;
  let secret = readCookie(request, 'sacbe_session') ?? readCookie(request, 'sacbe_visitor');
  if (!secret) {
    secret = request.cookies.sacbe_visitor = generateToken();
    setCookie(context, 'sacbe_visitor', secret);
  }
  return signMessage(dependencies.config.ENCRYPTION_KEY, `console_csrf:${secret}`);
}
