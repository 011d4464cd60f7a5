import { z } from 'zod';
import { createNotFoundError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema, idSchema, localeSchema } from '../../http/field-schemas.ts';
import { sendCsv } from '../../rendering/render-csv.ts';
import { buildStatement } from './build-statement.ts';
import { createDownloadLink, linkSignatureSchema, verifyDownloadLink } from './download-links.ts';
import { cfdiFormatSchema, downloadLinkSchema, monthSchema } from './schemas.ts';
import { getPayout } from './select-payouts.ts';
import { sendCfdiFile } from './send-cfdi-file.ts';

export const downloadRoutes = [
  defineRoute({
    method: 'post',
    path: '/payouts/:id/cfdi-links',
    summary: "Create a five-minute link to a payout's CFDI",
    access: 'partner',
    params: idParamsSchema,
    body: z.object({ format: cfdiFormatSchema }),
    response: downloadLinkSchema,
    handle: async ({ dependencies, partner, params, body }) => {
      const payout = await getPayout(dependencies.db, params.id, partner.id);
      if (!payout.cfdiUuid) throw createNotFoundError('CFDI');
      return createDownloadLink(dependencies, `/downloads/cfdi/${payout.id}/${body.format}`);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/downloads/cfdi/:payoutId/:format',
    summary: "A CFDI's PDF or XML, through a signed link",
    access: 'public',
    params: z.object({ payoutId: idSchema, format: cfdiFormatSchema }),
    query: linkSignatureSchema,
    responseContentType: 'application/octet-stream',
    handle: async ({ dependencies, params, query, request, response }) => {
      verifyDownloadLink(dependencies, request.path, query);
      await sendCfdiFile(dependencies, response, params);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/wallet/statement-links',
    summary: "Create a five-minute link to a month's statement",
    access: 'partner',
    body: z.object({ month: monthSchema }),
    response: downloadLinkSchema,
    handle: ({ dependencies, partner, body, locale }) =>
      createDownloadLink(
        dependencies,
        `/downloads/statements/${partner.id}/${body.month}/${locale}`,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/downloads/statements/:userId/:month/:locale',
    summary: 'A monthly statement, through a signed link',
    access: 'public',
    params: z.object({ userId: idSchema, month: monthSchema, locale: localeSchema }),
    query: linkSignatureSchema,
    responseContentType: 'text/csv',
    handle: async ({ dependencies, params, query, request, response }) => {
      verifyDownloadLink(dependencies, request.path, query);
      sendCsv(response, await buildStatement(dependencies.db, params));
    },
  }),
];
