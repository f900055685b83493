// Exports the Android and iOS Hermes bundles and fails if either contains development code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Metro lists each source relative to the project root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;
const PRODUCTION_SOURCE = '/src/components/app.tsx';

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `${directory} has no Hermes bundle.`);

  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // Guards the next assertion against a change in the format of the source paths.
  assert(
    sources.includes(PRODUCTION_SOURCE),
    `The ${platform} source map lacks ${PRODUCTION_SOURCE}.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development modules.`,
  );
  console.log(`${platform}: ${sources.length} modules, ${statSync(bundlePath).size} bytes`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kneepoint-bundles-'));
try {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    stdio: 'inherit',
  });
  checkBundle(outputDirectory, 'android');
  checkBundle(outputDirectory, 'ios');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
