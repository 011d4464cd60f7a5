import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import { apiRoutes } from './api-routes.ts';
import type { Dependencies } from './dependencies.ts';
import { createNotFoundError } from './errors.ts';
import { createErrorHandler } from './http/handle-errors.ts';
import { logRequests } from './http/log-requests.ts';
import { mountRoutes } from './http/mount-routes.ts';
import { createWebRouter } from './web/create-web-router.ts';

const HELMET_OPTIONS: HelmetOptions = {
  // Pages set their own policy.
  contentSecurityPolicy: false,
  // Product photos load from other origins.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // Only Internet Explorer, Adobe's plug-ins and removed XSS filters read these three.
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export interface AppOptions {
  /** Browser origins that may call the API. The phone app needs none. */
  allowedOrigins?: (string | RegExp)[];
}

export function createApp(
  dependencies: Dependencies,
  { allowedOrigins }: AppOptions = {},
): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  // A response is either never stored or immutable, so hashing its body would be wasted.
  app.set('etag', false);
  app.use(logRequests(dependencies.logger));
  app.use(helmet(HELMET_OPTIONS));
  if (allowedOrigins) app.use(cors({ origin: allowedOrigins }));
  app.use(compression());
  app.use((_request, response, next) => {
    // Responses hold personal data unless their route says otherwise.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  mountRoutes(app, dependencies, apiRoutes);
  app.use(createWebRouter(dependencies));

  app.use(() => {
    throw createNotFoundError('Route');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
