import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { readFile } from './file-store.ts';

export const fileRoutes = [
  defineRoute({
    method: 'get',
    path: '/files/:id',
    summary: 'A product photo',
    access: 'public',
    params: idParamsSchema,
    responseContentType: 'image/jpeg',
    handle: async ({ dependencies, params, response }) => {
      const file = await readFile(dependencies, params.id, 'public');
      response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
      response.type(file.contentType).send(file.content);
    },
  }),
];
