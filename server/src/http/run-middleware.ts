import type { Request, RequestHandler, Response } from 'express';

/** Runs `middleware` inside an async handler; rejects with the error that it passes to `next`. */
export function runMiddleware(
  middleware: RequestHandler,
  request: Request,
  response: Response,
): Promise<void> {
  return new Promise((resolve, reject) => {
    middleware(request, response, (error?: unknown) => (error ? reject(error) : resolve()));
  });
}
