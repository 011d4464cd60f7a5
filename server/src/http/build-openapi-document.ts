import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Route } from './define-route.ts';

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z
      .array(z.object({ path: z.string(), code: z.string(), message: z.string() }))
      .optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Error' });

const binarySchema = z.string().meta({ format: 'binary' });

function describeBody({ body, upload }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (upload) {
    const textFields = body instanceof z.ZodObject ? body.shape : {};
    const fileFields = Object.fromEntries(upload.fileNames.map((name) => [name, binarySchema]));
    const schema = z.object({ ...textFields, ...fileFields });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (!route.response && !route.responseContentType) return { 204: { description: 'No content' } };
  const contentType = route.responseContentType ?? 'application/json';
  const content = { [contentType]: { schema: route.response ?? binarySchema } };
  return { [route.status ?? 200]: { description: 'Success', content } };
}

function describeRoute(route: Route): RouteConfig {
  const securityScheme = route.access === 'partner' ? 'sessionToken' : 'operatorApiKey';
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [] : [{ [securityScheme]: [] }],
    request: {
      params: route.params,
      query: route.query,
      headers: route.headers,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  for (const name of ['sessionToken', 'operatorApiKey']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Sacbé API',
      version: '1.0.0',
      description: 'Amounts are integer centavos. Dates and slots are Cancún time (UTC−5).',
    },
  });
}
