import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { createConsoleRouter } from './console/create-console-router.ts';
import { createPageErrorHandler, handleUnknownPage } from './customer/handle-page-errors.ts';
import { createLegalRouter } from './customer/legal-pages.ts';
import { createPaymentRouter } from './customer/payment-pages.ts';
import { createPublicRouter } from './customer/public-pages.ts';

const require = createRequire(import.meta.url);
const STATIC_DIRECTORY = fileURLToPath(new URL('./static', import.meta.url));
const FONT_DIRECTORY = join(dirname(require.resolve('@fontsource/ibm-plex-sans')), 'files');

function serveDirectory(directory: string, cacheControl: string) {
  return express.static(directory, {
    setHeaders: (response) => response.setHeader('Cache-Control', cacheControl),
  });
}

export function createWebRouter(dependencies: Dependencies): Router {
  const customerRouter = Router().use(
    createPaymentRouter(dependencies),
    createPublicRouter(dependencies),
    createLegalRouter(dependencies),
    handleUnknownPage,
    createPageErrorHandler(dependencies),
  );
  return Router()
    .use('/static/fonts', serveDirectory(FONT_DIRECTORY, 'public, max-age=2592000'))
    .use('/static', serveDirectory(STATIC_DIRECTORY, 'no-cache'))
    .use('/console', createConsoleRouter(dependencies))
    .use(customerRouter);
}
