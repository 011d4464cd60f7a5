import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startTestInbox() {
  let mails: { recipients: string[]; mail: ParsedMail }[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, callback) =>
      callback(isAvailable ? undefined : new Error('Unavailable')),
    onData(stream, session, callback) {
      simpleParser(stream, { keepCidLinks: true }).then((mail) => {
        mails.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), mail });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its connection.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const getMails = (recipient: string) =>
    mails.filter(({ recipients }) => recipients.includes(recipient)).map(({ mail }) => mail);

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMails,
    /** The six-digit code in the subject of the newest mail to `recipient`. */
    getLatestCode: (recipient: string) =>
      getMails(recipient).at(-1)?.subject?.match(/\d{6}/)?.[0] ?? '',
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    reset() {
      mails = [];
      isAvailable = true;
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
