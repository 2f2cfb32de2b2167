export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database version ${version} is newer than the supported version ${supportedVersion}`);
  }
}

const CORRUPTION_MESSAGE =
  /database disk image is malformed|file is not a database|malformed database schema/;

/** Tests the innermost cause only: drizzle's wrapping error quotes the query's parameters. */
export function isCorruptionError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  if ('cause' in error && error.cause) return isCorruptionError(error.cause);
  return 'message' in error && CORRUPTION_MESSAGE.test(String(error.message));
}
