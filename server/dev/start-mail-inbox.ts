import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
// @ts-expect-error maildev ships no type declarations.
import MailDev from 'maildev';

const HOST = '127.0.0.1';

/** MailDev reports a busy port as an uncaught exception, so it is detected beforehand. */
async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer();
  await once(server.listen(port, HOST), 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Stop the other dev server, or set PORT.`, { cause });
  });
  await once(server.close(), 'close');
}

/** Receives mail on `smtpPort`, shows it at `webPort`, and prints each subject, which holds any code. */
export async function startMailInbox(smtpPort: number, webPort: number): Promise<void> {
  await assertPortIsFree(smtpPort);
  await assertPortIsFree(webPort);
  const inbox = new MailDev({ smtp: smtpPort, web: webPort, ip: HOST, silent: true });
  inbox.on('new', (mail: { subject: string; to: { address: string }[] }) => {
    console.log(`Mail to ${mail.to[0]?.address}: ${mail.subject}`);
  });
  await promisify(inbox.listen)();
}
