import type { CrashReporter } from '@/services/services';
import { maskError } from '@/utils/mask-error';
import { ApiError } from './api/api-error';

let crashReporter: CrashReporter | undefined;

export function setCrashReporter(reporter: CrashReporter): void {
  crashReporter = reporter;
}

/** Sends an unexpected error to the crash reporter. Refusals and lost connections are expected. */
export function reportError(error: unknown): void {
  if (error instanceof ApiError && error.status !== 500) return;
  crashReporter?.recordError(maskError(error));
}
