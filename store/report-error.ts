import type { CrashReporter } from '@/services/services';
import { ApiError } from './api/api-error';

let crashReporter: CrashReporter | undefined;

export function setCrashReporter(reporter: CrashReporter): void {
  crashReporter = reporter;
}

/** Masks addresses, links, and any word with four digits: phones, codes, CURP, RFC and CLABE. */
function maskPersonalData(text: string): string {
  return text.replace(/\S+@\S+|\w+:\/\/\S+|\+\d[\d ()-]+|\S*\d{4}\S*/g, '[masked]');
}

/** Sends an unexpected error to the crash reporter. Refusals and lost connections are expected. */
export function reportError(error: unknown): void {
  if (error instanceof ApiError && error.status !== 500) return;
  const source = error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`);
  const report = new Error(maskPersonalData(source.message));
  report.name = source.name;
  report.stack = source.stack?.replace(source.message, report.message);
  crashReporter?.recordError(report);
}
