import type { z } from 'zod';
import { createValidationError } from '../errors.ts';

function getFieldErrorCode(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'custom':
      return issue.params?.code ?? 'invalid';
    case 'too_big':
      return issue.origin === 'string' ? 'too_long' : 'too_large';
    case 'too_small':
      return issue.origin === 'string' ? 'too_short' : 'too_small';
    default:
      return issue.input === undefined ? 'required' : 'invalid';
  }
}

/** Returns the parsed `input`, or throws a 422 with one field error per issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw createValidationError(
    ...result.error.issues.slice(0, 50).map((issue) => ({
      path: issue.path.join('.'),
      code: getFieldErrorCode(issue),
      message: issue.message,
    })),
  );
}
