import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH, parseDisplayName } from '../../domain/partner-page.ts';
import { fromParser } from '../../http/field-schemas.ts';

export const personalPageSchema = z
  .object({
    slug: z.string(),
    displayName: z.string(),
    isEnabled: z.boolean(),
    url: z.string(),
    cardUrl: z.string().meta({ description: 'The printable QR card' }),
  })
  .meta({ id: 'PersonalPage' });

export const personalPageChangesSchema = z
  .object({
    displayName: fromParser(
      parseDisplayName,
      `must have 1 to ${MAX_DISPLAY_NAME_LENGTH} characters`,
    ),
    isEnabled: z.boolean(),
  })
  .partial();
export type PersonalPageChanges = z.output<typeof personalPageChangesSchema>;
