import { serializeError } from '../logger.ts';

/** Runs an entry point; a failure prints one line and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const { message, code } = serializeError(error);
    console.error(message || code);
    process.exit(1);
  }
}
