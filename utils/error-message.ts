import type { ParseKeys } from 'i18next';
import { i18n } from '@/i18n';
import { ApiError } from '@/store/api/api-error';

function translateCode(group: 'errors' | 'fieldErrors', code: string): string | undefined {
  const key = `${group}.${code}`;
  return i18n.exists(key) ? String(i18n.t(key as ParseKeys)) : undefined;
}

export function getFieldErrorMessage(code: string): string {
  return translateCode('fieldErrors', code) ?? i18n.t('fieldErrors.invalid');
}

/** What to tell the partner about any failure. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.internal_error');
  const [fieldError] = error.fieldErrors;
  if (fieldError) return getFieldErrorMessage(fieldError.code);
  return translateCode('errors', error.code) ?? i18n.t('errors.internal_error');
}
