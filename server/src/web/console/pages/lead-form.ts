import type { Lead } from '../../../db/schema/leads.ts';
import { newLeadSchema } from '../../../modules/leads/operator-schemas.ts';
import { createOptions } from '../blocks.ts';
import type { BaseContext, FormValues } from '../define-page.ts';
import { readFlag, readText } from '../form-values.ts';
import { parseForm } from '../parse-form.ts';
import { toNumber } from '../typed-input.ts';
import type { Field, FormBlock } from '../view.ts';

export function createLeadForm(
  { text, refusal }: BaseContext,
  lead: Partial<Lead>,
  footer: Pick<FormBlock, 'submitLabel' | 'cancelUrl'>,
): FormBlock {
  const { leads, common } = text;
  const fields: Field[] = [
    { name: 'name', label: common.name, value: lead.name },
    {
      name: 'phone',
      control: 'tel',
      label: common.phone,
      value: lead.phone,
      hint: leads.phoneHint,
      columnSpan: 3,
    },
    {
      name: 'email',
      control: 'email',
      label: common.email,
      value: lead.email,
      isOptional: true,
      columnSpan: 3,
    },
    { name: 'interest', control: 'textarea', label: leads.interest, value: lead.interest },
    {
      name: 'arrivalDate',
      control: 'date',
      label: leads.arrival,
      value: lead.arrivalDate,
      columnSpan: 2,
    },
    {
      name: 'partySize',
      label: leads.partySize,
      value: lead.partySize,
      columnSpan: 2,
      attributes: { inputmode: 'numeric' },
    },
    {
      name: 'locale',
      control: 'select',
      label: common.language,
      value: lead.locale,
      columnSpan: 2,
      options: createOptions(common.languages, lead.locale ? undefined : leads.languageByPhone),
    },
  ];
  if (refusal?.code === 'duplicate_lead') {
    const { name, assigneeName } = refusal.extra.details ?? {};
    const caption = leads.duplicateOf(String(name), String(assigneeName));
    const options = [{ value: 'true', label: leads.allowDuplicate, caption }];
    fields.push({ name: 'allowDuplicate', control: 'checkboxes', options });
  }
  return { type: 'form', groups: [{ fields }], ...footer };
}

export function parseLeadForm(form: FormValues, assignedTo: string) {
  return parseForm(newLeadSchema, {
    ...form,
    assignedTo,
    email: readText(form, 'email') || null,
    partySize: toNumber(readText(form, 'partySize')),
    allowDuplicate: readFlag(form, 'allowDuplicate'),
  });
}
