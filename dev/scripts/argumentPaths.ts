import { statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** npm runs a script in the package root, and sets INIT_CWD to where it was called. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** Throws unless `argument` names an existing file. */
export function resolveInputUri(argument: string): string {
  const filePath = resolveArgumentPath(argument);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`"${argument}" is not a file`);
  }
  return pathToFileURL(filePath).href;
}
