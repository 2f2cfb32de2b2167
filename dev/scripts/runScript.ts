import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives `script` a temporary directory. A failure prints its message to stderr and exits 1. */
export async function runScript(script: (temporaryDirectory: string) => Promise<void>) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'onrecord-script-'));
  try {
    await script(temporaryDirectory);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
