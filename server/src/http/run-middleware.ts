import { promisify } from 'node:util';
import type { Request, RequestHandler, Response } from 'express';

/** Runs `middleware` inside an async handler; rejects with the error that it passes to `next`. */
export async function runMiddleware(
  middleware: RequestHandler,
  request: Request,
  response: Response,
): Promise<void> {
  await promisify(middleware)(request, response);
}
