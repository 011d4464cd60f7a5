import { once } from 'node:events';
import { runCommand } from './commands/run-command.ts';
import { readConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { startServer } from './start-server.ts';

await runCommand(async () => {
  const dependencies = createDependencies(readConfig(process.env));
  // Node would print the error as it is, with the parameters of a failed query.
  process.on('uncaughtException', (error) => {
    dependencies.logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  const server = await startServer(dependencies);
  dependencies.logger.info({ port: dependencies.config.PORT }, 'Server is listening');
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
});
