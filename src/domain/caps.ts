import type { RecordType } from './record';

/** How many live records of each type the free tier allows. */
export const FREE_CAPS = { treatment: 1, request: 1, communication: 5, reference: 3 } as const;

export type Cap = keyof typeof FREE_CAPS;

export function isCap(recordType: RecordType | string): recordType is Cap {
  return Object.hasOwn(FREE_CAPS, recordType);
}

export class CapReachedError extends Error {
  constructor(readonly cap: Cap) {
    super(`The free cap of ${FREE_CAPS[cap]} for record type "${cap}" is reached`);
  }
}
