import type { ApiError } from '../../errors.ts';
import { type ConsoleText, findText } from '../../i18n/console/console-text.ts';
import type { FormFieldError } from './parse-form.ts';
import type { Block, View } from './view.ts';

const MAX_QUOTED_LENGTH = 40;

function listVisibleFieldNames(view: View): string[] {
  return [...view.blocks, ...(view.asideBlocks ?? [])]
    .flatMap((block) => (block && block.type === 'form' ? block.groups : []))
    .flatMap((group) => group.fields.filter((field) => field.control !== 'hidden'))
    .map((field) => field.name);
}

/** A list that is typed into one field takes its items' errors: `slots.2` belongs to `slots`. */
function findFieldName(fieldNames: string[], errorPath: string): string | undefined {
  const listPath = errorPath.replace(/\.\d+/g, '');
  return (
    fieldNames.find((name) => name === errorPath) ??
    fieldNames.find((name) => `${name}.`.startsWith(`${listPath}.`))
  );
}

function translateFieldError(text: ConsoleText, { code, value = '' }: FormFieldError): string {
  const valueText = String(value);
  const quotedText =
    valueText.length > MAX_QUOTED_LENGTH ? `${valueText.slice(0, MAX_QUOTED_LENGTH)}…` : valueText;
  const message = findText(text.errors, code) ?? text.errors.invalid;
  // With a string as the replacement, a `$` in the value would be read as a pattern.
  return message.replace('{value}', () => quotedText);
}

/** Assigns each error to its field. The banner explains an error that no visible field has. */
export function describeRefusal(text: ConsoleText, view: View, error: ApiError) {
  const fieldNames = listVisibleFieldNames(view);
  const fieldMessages = new Map<string, string>();
  let message = findText(text.errors, error.code) ?? text.errors.internal_error;
  for (const fieldError of error.extra.fieldErrors ?? []) {
    const fieldMessage = translateFieldError(text, fieldError);
    const name = findFieldName(fieldNames, fieldError.path);
    if (!name) message = fieldMessage;
    else if (!fieldMessages.has(name)) fieldMessages.set(name, fieldMessage);
  }
  const isOnlyFieldInvalid = fieldNames.length === 1 && fieldMessages.size === 1;
  const banner: Block = { type: 'banner', tone: 'danger', message };
  return { banner: isOnlyFieldInvalid ? undefined : banner, fieldMessages };
}
