// Exports the iOS and Android bundles and generates the native projects, which needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const MAX_BYTECODE_MEGABYTES = 6.5;
const MAX_ASSET_MEGABYTES = 1.5;
/** Granted at install without a prompt; they reveal nothing about the partner. */
const INSTALL_TIME_PERMISSIONS = ['INTERNET', 'VIBRATE'];
const PHOTO_PERMISSIONS = ['CAMERA', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
const IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const workDirectory = mkdtempSync(join(tmpdir(), 'sacbe-phone-'));

function runExpo(args, cwd = '.') {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_URL: 'https://api.sacbe.invalid',
  };
  execFileSync(process.execPath, [expoPath, ...args], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const readText = (...segments) => readFileSync(join(...segments), 'utf8');
const findFile = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path));
const sumMegabytes = (paths) => paths.reduce((total, path) => total + statSync(path).size, 0) / 1e6;

function checkExport(platform) {
  const outputDirectory = join(workDirectory, platform);
  runExpo(['export', '--platform', platform, '--output-dir', outputDirectory]);
  const { bundle, assets } = JSON.parse(readText(outputDirectory, 'metadata.json')).fileMetadata[
    platform
  ];
  const bytecodeMegabytes = sumMegabytes([join(outputDirectory, bundle)]);
  const assetMegabytes = sumMegabytes([
    ...new Set(assets.map(({ path }) => join(outputDirectory, path))),
  ]);
  console.log(
    `${platform}: ${bytecodeMegabytes.toFixed(2)} MB of bytecode, ${assetMegabytes.toFixed(2)} MB of assets`,
  );
  assert.ok(
    bytecodeMegabytes <= MAX_BYTECODE_MEGABYTES,
    `bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
  );
  assert.ok(assetMegabytes <= MAX_ASSET_MEGABYTES, `assets exceed ${MAX_ASSET_MEGABYTES} MB`);

  // A source map lists every bundled module, but changes the bytecode's size, so it is a second export.
  runExpo([
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    '--no-bytecode',
  ]);
  const { sources } = JSON.parse(readText(findFile(outputDirectory, /\.map$/)[0]));
  const ownSources = sources.filter((path) => !path.includes('node_modules'));
  assert.ok(
    ownSources.some((path) => path.endsWith('app/app.tsx')),
    'the source map lacks the app',
  );
  const devSources = ownSources.filter((path) => /(^|\/)dev\//.test(path));
  assert.deepEqual(devSources, [], `the ${platform} bundle contains dev/ code`);
}

/** Prebuild edits package.json, so it runs in a copy, with placeholders for the Firebase files. */
function generateNativeProjects() {
  const projectDirectory = join(workDirectory, 'project');
  for (const path of ['package.json', 'app.config.ts', 'assets'])
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  writeFileSync(join(projectDirectory, 'google-services.json'), '{}');
  writeFileSync(
    join(projectDirectory, 'GoogleService-Info.plist'),
    '<plist version="1.0"><dict/></plist>',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}

function checkAndroidManifest(projectDirectory) {
  const manifest = readText(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const declarations = [
    ...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g),
  ];
  const listPermissions = (isRemoved) =>
    declarations
      .filter(([, , attributes]) => attributes.includes('"remove"') === isRemoved)
      .map(([, name]) => name);
  const allowedPermissions = [...INSTALL_TIME_PERMISSIONS, ...PHOTO_PERMISSIONS];
  assert.deepEqual(
    listPermissions(false).filter((name) => !allowedPermissions.includes(name)),
    [],
  );
  for (const name of ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'RECORD_AUDIO']) {
    assert.ok(listPermissions(true).includes(name), `${name} is not blocked`);
  }
  assert.match(manifest, /android:scheme="sacbe"/);
}

function checkIosPlist(projectDirectory) {
  const iosDirectory = join(projectDirectory, 'ios');
  const plist = readText(findFile(iosDirectory, /(^|\/)Info\.plist$/)[0]);
  // expo-dev-client adds the local network key, and a build phase removes it from release builds.
  const usageKeys = plist
    .match(/NS\w+UsageDescription/g)
    .filter((key) => key !== 'NSLocalNetworkUsageDescription');
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  assert.match(plist, /<string>sacbe<\/string>/);
  for (const locale of ['es', 'en']) {
    const strings = readText(
      findFile(iosDirectory, new RegExp(`${locale}\\.lproj/InfoPlist\\.strings$`))[0],
    );
    assert.deepEqual(strings.match(/NS\w+UsageDescription/g), IOS_USAGE_KEYS);
  }
}

try {
  const projectDirectory = generateNativeProjects();
  checkAndroidManifest(projectDirectory);
  checkIosPlist(projectDirectory);
  console.log('The native projects ask only for the camera and photos.');
  for (const platform of ['ios', 'android']) checkExport(platform);
} finally {
  rmSync(workDirectory, { recursive: true });
}
