import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Exports the production entry as Hermes bytecode into dist/<platform>. */
export function exportNativeBundle(platform: 'ios' | 'android') {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'dist', platform);
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );

  const readJson = (relativePath: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  const bundlePath: string = readJson('metadata.json').fileMetadata[platform].bundle;
  const sources: string[] = readJson(`${bundlePath}.map`).sources;

  return { byteCount: statSync(path.join(outputDirectory, bundlePath)).size, sources };
}
