import { z } from 'zod';
import { CONTACT_CHANNELS, MAX_NOTE_LENGTH } from '../../domain/lead.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createMultilineSchema, idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { addNote } from './add-note.ts';
import { countLeads } from './count-leads.ts';
import { deleteNote } from './delete-note.ts';
import { getLead } from './get-lead.ts';
import { listLeads } from './list-leads.ts';
import { recordContact } from './record-contact.ts';
import {
  leadChangesSchema,
  leadCountsSchema,
  leadDetailSchema,
  leadListQuerySchema,
  leadSchema,
} from './schemas.ts';
import { updateLead } from './update-lead.ts';

export const leadRoutes = [
  defineRoute({
    method: 'get',
    path: '/leads',
    summary: "The partner's leads, most urgent first",
    access: 'partner',
    query: leadListQuerySchema,
    response: createPageSchema(leadSchema),
    handle: ({ dependencies, partner, query }) => listLeads(dependencies, partner.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/leads/counts',
    summary: "The partner's lead count for each filter",
    access: 'partner',
    response: leadCountsSchema,
    handle: ({ dependencies, partner }) => countLeads(dependencies, partner.id),
  }),
  defineRoute({
    method: 'get',
    path: '/leads/:id',
    summary: 'A lead with its timeline and private notes',
    access: 'partner',
    params: idParamsSchema,
    response: leadDetailSchema,
    handle: ({ dependencies, partner, params, locale }) =>
      getLead(dependencies, { leadId: params.id, partnerId: partner.id }, locale),
  }),
  defineRoute({
    method: 'patch',
    path: '/leads/:id',
    summary: 'Mark a lead contacted or lost, reopen it, or set its follow-up time',
    access: 'partner',
    params: idParamsSchema,
    body: leadChangesSchema,
    response: leadDetailSchema,
    handle: async ({ dependencies, partner, params, body, locale }) => {
      const key = { leadId: params.id, partnerId: partner.id };
      await updateLead(dependencies, key, body);
      return getLead(dependencies, key, locale);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/leads/:id/contacts',
    summary: 'Record a message or call, which moves a new lead to contacted',
    access: 'partner',
    params: idParamsSchema,
    body: z.object({ channel: z.enum(CONTACT_CHANNELS) }),
    response: leadDetailSchema,
    handle: async ({ dependencies, partner, params, body, locale }) => {
      const key = { leadId: params.id, partnerId: partner.id };
      await recordContact(dependencies, key, body.channel);
      return getLead(dependencies, key, locale);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/leads/:id/notes',
    summary: 'Add a private note',
    access: 'partner',
    params: idParamsSchema,
    body: z.object({ text: createMultilineSchema(MAX_NOTE_LENGTH) }),
    response: leadDetailSchema,
    status: 201,
    handle: async ({ dependencies, partner, params, body, locale }) => {
      const key = { leadId: params.id, partnerId: partner.id };
      await addNote(dependencies, key, body.text);
      return getLead(dependencies, key, locale);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/leads/:id/notes/:noteId',
    summary: 'Delete a private note',
    access: 'partner',
    params: idParamsSchema.extend({ noteId: z.coerce.number().int().positive() }),
    response: leadDetailSchema,
    handle: async ({ dependencies, partner, params, locale }) => {
      const key = { leadId: params.id, partnerId: partner.id };
      await deleteNote(dependencies, key, params.noteId);
      return getLead(dependencies, key, locale);
    },
  }),
];
