/** Masks addresses, links, and any word with four digits: phones, codes, CURP, RFC and CLABE. */
function maskPersonalData(text: string): string {
  return text.replace(/\S+@\S+|\w+:\/\/\S+|\+\d[\d ()-]+|\S*\d{4}\S*/g, '[masked]');
}

/** A copy of `error` that is safe to send in a crash report. */
export function maskError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`);
  const maskedError = new Error(maskPersonalData(source.message));
  maskedError.name = source.name;
  maskedError.stack = source.stack?.replace(source.message, () => maskedError.message);
  return maskedError;
}
