import type { z } from 'zod';
import { createValidationError, type FieldError } from '../../errors.ts';

export interface FormFieldError extends FieldError {
  /** The unreadable input or the exceeded limit; replaces `{value}` in the error's text. */
  value?: string | number;
}

function describeIssue(issue: z.core.$ZodIssue): Pick<FormFieldError, 'code' | 'value'> {
  if (issue.code === 'custom') return { code: issue.params?.code ?? 'invalid' };
  if (issue.input === undefined) return { code: 'required' };
  if (issue.code === 'too_big') {
    const codeByOrigin: Record<string, string> = { array: 'too_many_items', string: 'too_long' };
    return { code: codeByOrigin[issue.origin] ?? 'above_maximum', value: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    const isEmptyList = issue.origin === 'array';
    return { code: isEmptyList ? 'required' : 'below_minimum', value: Number(issue.minimum) };
  }
  const value = String(issue.input);
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) {
    return { code: 'invalid_integer', value };
  }
  if (issue.code === 'invalid_format' && ['date', 'time'].includes(issue.format)) {
    return { code: `invalid_${issue.format}`, value };
  }
  return { code: 'invalid' };
}

/**
 * Returns the parsed `values`, or throws a 422 whose field errors went through `adjustError`.
 * A browser sends an untouched field as an empty string; the schemas expect it to be absent.
 */
export function parseForm<Schema extends z.ZodType>(
  schema: Schema,
  values: object,
  adjustError = (error: FormFieldError) => error,
): z.output<Schema> {
  const entries = Object.entries(values).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries), { reportInput: true });
  if (result.success) return result.data;
  const fieldErrors = result.error.issues.map((issue) => ({
    path: issue.path.join('.'),
    message: issue.message,
    ...describeIssue(issue),
  }));
  throw createValidationError(...fieldErrors.map(adjustError));
}
