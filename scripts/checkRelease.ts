// Exports the production app for both platforms and checks what would ship.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTES = 6_000_000;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readExportedJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Content;
}

function exportApp(): Record<'android' | 'ios', PlatformExport> {
  const platformFlags = ['--platform', 'android', '--platform', 'ios'];
  execFileSync('npx', ['expo', 'export', ...platformFlags, '--source-maps'], {
    stdio: 'inherit',
    env: { API_URL: 'https://rozkaam.example', ...process.env },
  });
  return readExportedJson<{ fileMetadata: Record<'android' | 'ios', PlatformExport> }>(
    'metadata.json',
  ).fileMetadata;
}

function checkBundleSources({ bundle }: PlatformExport) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  assert.ok(projectSources.includes('/src/App.tsx'), `${bundle}.map does not list /src/App.tsx`);
  const devSources = projectSources.filter((source) => source.includes('/dev/'));
  assert.deepEqual(devSources, [], `${bundle} contains files from a dev/ directory`);
}

function checkServerPackages() {
  const packages = execFileSync('go', ['list', '-C', 'server', '-deps', './cmd/server'], {
    encoding: 'utf8',
  }).split('\n');
  const devPackages = packages.filter((name) => name.startsWith('rozkaam/server/dev/'));
  assert.deepEqual(devPackages, [], 'cmd/server imports packages from server/dev');
}

function checkAndroidSize({ bundle, assets }: PlatformExport) {
  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...files]
    .map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size)
    .reduce((total, size) => total + size, 0);
  console.log(`Android export: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
  assert.ok(byteCount <= MAX_ANDROID_BYTES, `${byteCount} bytes exceed ${MAX_ANDROID_BYTES}`);
}

const { android, ios } = exportApp();
checkBundleSources(android);
checkBundleSources(ios);
checkServerPackages();
checkAndroidSize(android);
console.log('Nothing from a dev/ directory ships.');
