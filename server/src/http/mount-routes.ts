import express, { type Express, type Request, type Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { authenticateRequest } from './authenticate-request.ts';
import type { Route } from './define-route.ts';
import { parseInput } from './parse-input.ts';
import { readUpload } from './read-upload.ts';
import { getRequestLocale } from './request-locale.ts';
import { runMiddleware } from './run-middleware.ts';

export const MAX_JSON_KILOBYTES = 100;

const parseJson = express.json({ limit: MAX_JSON_KILOBYTES * 1024 });

async function handleRequest(
  dependencies: Dependencies,
  route: Route,
  request: Request,
  response: Response,
): Promise<void> {
  // Authenticate first, so that an anonymous caller cannot make the server buffer an upload.
  const caller = await authenticateRequest(dependencies, route.access, request);
  const files = route.upload ? await readUpload(request, response, route.upload) : {};
  if (route.body && !route.upload) await runMiddleware(parseJson, request, response);

  const result = await route.handle({
    dependencies,
    ...caller,
    locale: getRequestLocale(request),
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    headers: route.headers && parseInput(route.headers, request.headers),
    body: route.body && parseInput(route.body, request.body ?? {}),
    files,
    request,
    response,
  });

  if (response.headersSent) return;
  if (route.response) response.status(route.status ?? 200).json(route.response.parse(result));
  else response.status(204).end();
}

export function mountRoutes(app: Express, dependencies: Dependencies, routes: Route[]): void {
  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      handleRequest(dependencies, route, request, response),
    );
  }
}
