import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { deleteAccount } from './delete-account.ts';
import { getDeletionBlockers } from './get-deletion-blockers.ts';

const deletionBlockersSchema = z
  .object({ openSaleCount: z.int(), owedMxn: z.int(), teamMemberCount: z.int() })
  .meta({ id: 'DeletionBlockers' });

export const accountDeletionRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/deletion-blockers',
    summary: 'What prevents deleting the account; each value is 0 when it does not',
    access: 'partner',
    response: deletionBlockersSchema,
    handle: ({ dependencies, partner }) => getDeletionBlockers(dependencies.db, partner.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and its personal data, keeping the financial records',
    access: 'partner',
    handle: ({ dependencies, partner, session }) =>
      deleteAccount(dependencies, { partner, session }),
  }),
];
