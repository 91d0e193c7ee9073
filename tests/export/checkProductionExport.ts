// Exports the production app for both platforms, and checks the bundles and the native configuration.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { checkNativeProjects } from './checkNativeProjects';
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY, runExpo } from './runExpo';

const MAX_BUNDLE_BYTES = 9_000_000;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundles() {
  runExpo(MOBILE_DIRECTORY, 'export', '--platform', 'ios', '--platform', 'android', '--source-maps');
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson(`${bundlePath}.map`);
    const { size } = statSync(bundlePath);
    assert(sources.includes('/mobile/index.tsx'), `the ${platform} source map must list /mobile/index.tsx`);
    assert.deepEqual(
      sources.filter((source: string) => /^\/(dev|server|tests)\/|\/testing\/|react-native-web/.test(source)),
      [],
    );
    assert(size < MAX_BUNDLE_BYTES, `the ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${size}`);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} sources, none from dev/`);
  }
}

checkNativeProjects();
checkBundles();
