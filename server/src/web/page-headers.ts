import type { Response } from 'express';

/** Pages load only our own files: no inline script or style. `frameSource` admits a card form. */
export function setPageHeaders(response: Response, frameSource = "'none'"): void {
  const directives = [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self' data:",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'self'",
    `frame-src ${frameSource}`,
  ];
  response.set({ 'Content-Security-Policy': directives.join('; '), 'X-Robots-Tag': 'noindex' });
}
