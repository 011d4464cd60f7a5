// Starts the server's dev entry, then Expo. `--device` serves index.ts to a development build.
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));
const isDeviceBuild = process.argv.includes('--device');
const children = [];

function stopAll(exitCode) {
  for (const child of children) child.kill();
  process.exit(exitCode);
}

function trackChild(child) {
  children.push(child);
  return child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
}

if (!existsSync(resolvePath('../server/node_modules'))) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));

const server = trackChild(
  fork('dev/main.ts', {
    cwd: resolvePath('../server'),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  }),
);
const [{ apiUrl }] = await once(server, 'message');

if (!isDeviceBuild) console.log('Preview  http://localhost:8081\n');
const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
trackChild(
  spawn(process.execPath, [expoPath, 'start', isDeviceBuild ? '--dev-client' : '--go'], {
    cwd: resolvePath(isDeviceBuild ? '..' : '.'),
    // Offline mode skips the Expo account and version lookups, which development does not need.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  }),
);
