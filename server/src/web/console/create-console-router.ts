import { createRequire } from 'node:module';
import cookieParser from 'cookie-parser';
import { type ErrorRequestHandler, type RequestHandler, Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { consolePages } from './console-pages.ts';
import { createContext } from './create-context.ts';
import { definePage, type Page } from './define-page.ts';
import { handlePage } from './handle-page.ts';
import { sendErrorView } from './send-view.ts';

const QR_DECODER_PATH = createRequire(import.meta.url).resolve('jsqr');

const notFoundPage = definePage({
  path: '/{*path}',
  access: 'scanner',
  render: () => {
    throw createNotFoundError('Page');
  },
});

export function createConsoleRouter(dependencies: Dependencies): Router {
  const router = Router().use(cookieParser());
  router.get('/jsqr.js', (_request, response) => {
    response
      .setHeader('Cache-Control', 'no-cache')
      .sendFile(QR_DECODER_PATH, { dotfiles: 'allow' });
  });
  const createHandler =
    (page: Page): RequestHandler =>
    (request, response) =>
      handlePage(page, createContext(dependencies, request, response));
  for (const page of [...consolePages, notFoundPage]) {
    router.get(page.path, createHandler(page));
    if (page.submit) router.post(page.path, createHandler(page));
  }
  // Takes the errors that precede a page: a malformed URL or a failed session lookup.
  const handleError: ErrorRequestHandler = (error, request, response, _next) =>
    sendErrorView(createContext(dependencies, request, response), error);
  return router.use(handleError);
}
