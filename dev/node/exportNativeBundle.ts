import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Exports the production entry into dist/<platform>, and returns the path of its Hermes bytecode. */
export function exportNativeBundle(
  platform: 'ios' | 'android',
  extraArguments: string[] = [],
): string {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'dist', platform);
  execFileSync(
    'npx',
    ['expo', 'export', ...extraArguments, '--platform', platform, '--output-dir', outputDirectory],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}
