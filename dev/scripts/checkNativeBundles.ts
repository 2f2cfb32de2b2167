/** Exports the iOS and Android bytecode, and fails if it holds development or test code. */
import { readFileSync, statSync } from 'node:fs';

import { exportNativeBundle } from '../node/exportNativeBundle';

const FORBIDDEN_SOURCE = /^\/(dev|test|e2e)\/|^\/(app|src)\/.*\.test\.tsx?$/;
const ENTRY_SOURCE = '/index.ts';

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = exportNativeBundle(platform, ['--source-maps']);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  // Guards FORBIDDEN_SOURCE against a change in how source maps spell paths.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  console.log(
    `${platform}: ${sources.length} modules, ${statSync(bundlePath).size} bytes of bytecode`,
  );
}
