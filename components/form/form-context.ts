import { type AnyFormApi, createFormHookContexts } from '@tanstack/react-form';
import type { TextInput } from 'react-native';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

const inputsByForm = new WeakMap<AnyFormApi['store'], Map<string, TextInput | null>>();

/** A form's mounted text inputs by field name, in the order in which they first mounted. */
export function getFormInputs(form: AnyFormApi): Map<string, TextInput | null> {
  const inputs = inputsByForm.get(form.store) ?? new Map<string, TextInput | null>();
  inputsByForm.set(form.store, inputs);
  return inputs;
}
