import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { afterAll, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.ts';
import { createHttpPaymentGateway } from '../../src/adapters/payment-gateway.ts';
import { connectDatabase } from '../../src/db/connection.ts';
import { createLogger } from '../../src/logger.ts';

/** Accepts connections, sends `greeting`, and never answers again. */
async function startSilentServer(greeting = ''): Promise<string> {
  const server = createServer((socket) => {
    socket.on('error', () => socket.destroy()).resume();
    socket.write(greeting);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const silentHost = await startSilentServer();
const stalledSmtpHost = await startSilentServer('220 ready\r\n');
const stalledHttpHost = await startSilentServer('HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\n{');

describe.concurrent('an outbound call times out', () => {
  it.each([
    ['never answers', silentHost],
    ['stalls in its body', stalledHttpHost],
  ])('when the gateway %s', async (_title, host) => {
    const gateway = createHttpPaymentGateway(`http://${host}`, 'secret');
    await expect(gateway.getIntent('pi_1')).rejects.toMatchObject({
      name: 'PaymentGatewayError',
      cause: { name: 'TimeoutError' },
    });
  });

  it.each([
    ['never greets', silentHost],
    ['stalls after its greeting', stalledSmtpHost],
  ])('when SMTP %s', async (_title, host) => {
    const mail = { to: 'emily@example.com', subject: 'Voucher', text: 'Text', html: 'Text' };
    const mailer = createSmtpMailer(`smtp://${host}`, 'hola@sacbe.example');
    await expect(mailer.send(mail)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });

  it('when the database never answers', async () => {
    const { pool } = connectDatabase(
      `postgres://sacbe@${silentHost}/sacbe`,
      createLogger('silent'),
    );
    await expect(pool.query('select 1')).rejects.toThrow('timeout');
  });
});
