import { type Cap, isCap } from '@/domain/caps';

export interface ProParams {
  /** The cap that led to the page. */
  cap: Cap | null;
  /** Whether a restore reached the cap, rather than a new record. */
  isRestore: boolean;
  /** The route to open once Pro is on. */
  next: string | null;
}

const INTERNAL_PATH = /^\/[a-z]/;

/** The parameters can come from a link, so `next` must be a path inside the app. */
export function parseProParams({ cap, action, next }: Record<string, unknown>): ProParams {
  return {
    cap: typeof cap === 'string' && isCap(cap) ? cap : null,
    isRestore: action === 'restore',
    next: typeof next === 'string' && INTERNAL_PATH.test(next) ? next : null,
  };
}
