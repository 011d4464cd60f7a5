import { defineRoute } from '../../http/define-route.ts';
import { getOrCreatePage } from './get-or-create-page.ts';
import { buildPageLinks } from './page-links.ts';
import { personalPageChangesSchema, personalPageSchema } from './schemas.ts';
import { updatePage } from './update-page.ts';

export const partnerPageRoutes = [
  defineRoute({
    method: 'get',
    path: '/personal-page',
    summary: "The partner's public page; 403 unless they are approved and not suspended",
    access: 'partner',
    response: personalPageSchema,
    async handle({ dependencies, partner }) {
      const page = await getOrCreatePage(dependencies, partner);
      return { ...page, ...buildPageLinks(dependencies.config, page) };
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/personal-page',
    summary: 'Change the display name, or turn the page on or off; its link stays the same',
    access: 'partner',
    body: personalPageChangesSchema,
    response: personalPageSchema,
    async handle({ dependencies, partner, body }) {
      const page = await updatePage(dependencies, partner, body);
      return { ...page, ...buildPageLinks(dependencies.config, page) };
    },
  }),
];
