import { type AnyFormApi, createFormHook } from '@tanstack/react-form';
import type { ParseResult } from '@domain/input';
import { ApiError } from '@/store/api/api-error';
import { getErrorMessage, getFieldErrorMessage } from '@/utils/error-message';
import { showToast } from '@/utils/toast';
import { fieldContext, formContext, getFormInputs } from './form-context';
import { FormTextField } from './form-text-field';

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: FormTextField },
  formComponents: {},
});

/** Focusing the input also scrolls it into view. */
export function focusFirstInvalidField({ formApi }: { formApi: AnyFormApi }): void {
  for (const [name, input] of getFormInputs(formApi)) {
    if (input && formApi.getFieldMeta(name)?.errors.length) return input.focus();
  }
}

/** Spread into `useAppForm`: every submit validates again and reveals the first error. */
export const FORM_DEFAULTS = {
  canSubmitWhenInvalid: true,
  onSubmitInvalid: focusFirstInvalidField,
};

/** A field's `validators` from a domain parser. The error shows on submit and clears on the next edit. */
export function validateWith<Input>(parse: (input: Input) => ParseResult<unknown>) {
  return {
    onSubmit({ value }: { value: Input }) {
      const result = parse(value);
      return 'errorCode' in result ? getFieldErrorMessage(result.errorCode) : undefined;
    },
  };
}

/** Shows a failed submit: the server's field errors under their mounted fields, anything else as a toast. */
export function showSubmitError(formApi: AnyFormApi, error: unknown): void {
  const fieldErrors =
    error instanceof ApiError
      ? error.fieldErrors.filter(({ path }) => formApi.getFieldInfo(path).instance)
      : [];
  if (fieldErrors.length === 0) return showToast({ tone: 'danger', title: getErrorMessage(error) });
  for (const { path, code } of fieldErrors) {
    formApi.setFieldMeta(path, (meta) => ({
      ...meta,
      errorMap: { ...meta.errorMap, onSubmit: getFieldErrorMessage(code) },
    }));
  }
  focusFirstInvalidField({ formApi });
}
