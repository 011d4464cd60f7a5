import { runCommand } from '../src/commands/run-command.ts';
import { readConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate-database.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startServer } from '../src/start-server.ts';
import { printTestLogins } from './demo/print-test-logins.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import { discardUnfinishedSeed, seedIfEmpty } from './demo/seed-once.ts';
import { createDatabaseIntentStore } from './fake-gateway/database-intent-store.ts';
import { startFakeGateway } from './fake-gateway/start-fake-gateway.ts';
import { findNetworkAddress } from './find-network-address.ts';
import { createDatabaseIfAbsent, getLocalDatabaseUrl } from './local-database.ts';
import { LOCAL_ENVIRONMENT } from './local-environment.ts';
import { loggingPushSender } from './logging-push-sender.ts';
import { startMailInbox } from './start-mail-inbox.ts';

await runCommand(async () => {
  const databaseUrl = getLocalDatabaseUrl();
  const port = Number(process.env.PORT ?? 4000);
  const [gatewayPort, inboxPort, smtpPort] = [port + 1, port + 2, port + 3];
  const config = readConfig({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${findNetworkAddress()}:${port}`,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}?ignoreTLS=true`,
    PAYMENT_GATEWAY_URL: `http://127.0.0.1:${gatewayPort}`,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });

  // A second start fails here, on the ports, before it can discard a seed that is still running.
  await startMailInbox(smtpPort, inboxPort);
  await createDatabaseIfAbsent(databaseUrl);
  await discardUnfinishedSeed(databaseUrl);
  await migrateDatabase(databaseUrl);

  const dependencies = { ...createDependencies(config), pushSender: loggingPushSender };
  const gateway = await startFakeGateway({
    clock: dependencies.clock,
    secret: config.PAYMENT_GATEWAY_SECRET,
    callbackUrl: `http://127.0.0.1:${port}/webhooks/payment`,
    port: gatewayPort,
    publicHostname: new URL(config.PUBLIC_URL).hostname,
    store: createDatabaseIntentStore(dependencies.pool),
  });
  await seedIfEmpty(dependencies, () => {
    console.log('Creating the demo data, on this first start only…');
    return seedDemoData(dependencies, gateway);
  });
  // Expo serves the preview on port 8081 or, when that is taken, on one of the next.
  await startServer(dependencies, { allowedOrigins: [/:808\d$/] });

  console.log(`Server   ${config.PUBLIC_URL}`);
  console.log(`Console  http://localhost:${port}/console`);
  console.log(`Inbox    http://localhost:${inboxPort}`);
  printTestLogins();
  process.send?.({ apiUrl: config.PUBLIC_URL });
});
