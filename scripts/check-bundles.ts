/** Exports the release's Hermes bundles, and checks their size and their sources. */
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo-cli';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|src\/testing)\/|^\/?src\/.*\.test\.tsx?$|node_modules\/(react-native-web|expo-dev-)/;

function checkBundle(platform: string, bundlePath: string): void {
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  assert.equal(bundle.subarray(0, 8).toString('hex'), HERMES_MAGIC_NUMBER, 'not Hermes bytecode');
  assert.ok(
    sources.includes('/src/app/app.tsx'),
    'source paths are not relative to the project root',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.ok(
    bundle.length < MAX_BUNDLE_BYTES,
    `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'relaywatch-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
