import { startFakeGateway } from '../../dev/fake-gateway/start-fake-gateway.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';
import type { Clock } from '../../src/adapters/clock.ts';
import { LOOPBACK_HOST } from './server-process.ts';
import { startTestInbox } from './test-inbox.ts';

/** Starts the inbox and the gateway of a server on `port`, and returns that server's variables. */
export async function startExternalServices(databaseUrl: string, port: number, clock: Clock) {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const inbox = await startTestInbox();
  const gateway = await startFakeGateway({
    clock,
    secret: LOCAL_ENVIRONMENT.PAYMENT_GATEWAY_SECRET,
    callbackUrl: `${url}/webhooks/payment`,
  });
  const variables = {
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: inbox.url,
    PAYMENT_GATEWAY_URL: gateway.url,
  };
  return { url, inbox, gateway, variables };
}
