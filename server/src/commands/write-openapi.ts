import { writeFile } from 'node:fs/promises';
import { apiRoutes } from '../api-routes.ts';
import { buildOpenApiDocument } from '../http/build-openapi-document.ts';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(apiRoutes), null, 2)}\n`,
);
