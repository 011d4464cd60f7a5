import type { components } from './schema';

type ErrorBody = Partial<components['schemas']['Error']>;

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: string;
  readonly fieldErrors: NonNullable<ErrorBody['fieldErrors']>;
  readonly details: ErrorBody['details'];

  /** `route` is the method and path template, so the message holds no personal data. */
  constructor(
    route: string,
    readonly status: number,
    body: ErrorBody,
  ) {
    const code = body.code ?? 'internal_error';
    super(`${route} failed with status ${status} and code ${code}`);
    this.code = code;
    this.fieldErrors = body.fieldErrors ?? [];
    this.details = body.details;
  }

  /** The request may or may not have taken effect, and repeating it may succeed. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
