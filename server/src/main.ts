import { runCommand } from './commands/run-command.ts';
import { readConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { startServer } from './start-server.ts';

await runCommand(async () => {
  const dependencies = createDependencies(readConfig(process.env));
  const server = await startServer(dependencies);
  dependencies.logger.info({ port: dependencies.config.PORT }, 'Server is listening');
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => runCommand(server.stop));
});
