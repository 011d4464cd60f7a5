export interface FieldError {
  path: string;
  code: string;
  message: string;
}

/** An expected refusal. Clients translate `code`; `message` is technical English. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { fieldErrors?: FieldError[]; details?: Record<string, unknown> } = {},
  ) {
    super(message);
  }
}

export function createValidationError(...fieldErrors: FieldError[]): ApiError {
  const message = fieldErrors.map((error) => `${error.path}: ${error.message}`).join('; ');
  return new ApiError(422, 'validation_failed', message, { fieldErrors });
}

/** Also the answer for another partner's resource. */
export function createNotFoundError(entityName: string): ApiError {
  return new ApiError(404, 'not_found', `${entityName} not found`);
}

export function createConflictError(
  code: string,
  message: string,
  details?: Record<string, unknown>,
): ApiError {
  return new ApiError(409, code, message, { details });
}

export function createUnauthorizedError(message: string): ApiError {
  return new ApiError(401, 'unauthorized', message);
}
