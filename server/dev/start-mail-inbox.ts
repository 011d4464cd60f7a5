import { promisify } from 'node:util';
// @ts-expect-error maildev ships no type declarations.
import MailDev from 'maildev';

/** Receives mail on `smtpPort`, shows it at `webPort`, and prints each subject, which holds any code. */
export async function startMailInbox(smtpPort: number, webPort: number): Promise<void> {
  const inbox = new MailDev({ smtp: smtpPort, web: webPort, ip: '127.0.0.1', silent: true });
  inbox.on('new', (mail: { subject: string; to: { address: string }[] }) => {
    console.log(`Mail to ${mail.to[0]?.address}: ${mail.subject}`);
  });
  await promisify(inbox.listen)();
}
