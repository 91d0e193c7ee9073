import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');

/** Bundles the module that reads the API address, with the command of a native release build. Returns the bundle's text. */
async function bundleApiUrlModule(apiUrl: string, cacheDirectory: string) {
  const bundlePath = path.join(cacheDirectory, 'bundle.js');
  const entryPath = path.join(MOBILE_DIRECTORY, 'src/api/getApiUrl.ts');
  const options = ['--platform', 'android', '--dev', 'false', '--entry-file', entryPath, '--bundle-output', bundlePath];
  await promisify(execFile)('npx', ['expo', 'export:embed', ...options], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      TMPDIR: cacheDirectory,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
  return readFileSync(bundlePath, 'utf8');
}

it('does not reuse the API address of an earlier build from the bundler cache', async () => {
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'dutyline-bundle-'));
  onTestFinished(() => rmSync(cacheDirectory, { recursive: true }));
  await bundleApiUrlModule('https://staging.example.invalid', cacheDirectory);

  const bundle = await bundleApiUrlModule('https://production.example.invalid', cacheDirectory);

  expect(new Set(bundle.match(/\w+\.example\.invalid/g))).toEqual(new Set(['production.example.invalid']));
});
