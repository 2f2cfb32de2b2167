import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Runs `expo prebuild` on a copy, which leaves a developer's own ios/ and android/ alone. */
export function prebuild(platform: 'ios' | 'android', environment: Record<string, string> = {}) {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'onrecord-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));

  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });

  const resolvePath = (relativePath: string) => path.join(projectRoot, platform, relativePath);

  return {
    resolvePath,
    hasFile: (relativePath: string) => existsSync(resolvePath(relativePath)),
    readFile: (relativePath: string) => readFileSync(resolvePath(relativePath), 'utf8'),
    remove: () => rmSync(projectRoot, { recursive: true }),
  };
}

export type NativeProject = ReturnType<typeof prebuild>;
