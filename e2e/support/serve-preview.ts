import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { serveDirectory } from '../../server/test/support/serve-directory.ts';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));

/** Exports the app's dev entry for the browser and serves it, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoPath, 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const preview = await serveDirectory(`${DEV_DIRECTORY}/dist`);
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
