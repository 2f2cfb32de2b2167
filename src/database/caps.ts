import { isNull } from 'drizzle-orm';

import { type Cap, FREE_CAPS } from '@/domain/caps';

import type { Session } from './database';
import { RECORD_TABLES } from './hierarchy';

/** True when the user lacks Pro and `addedCount` more live records would exceed the cap. */
export async function wouldExceedCap(session: Session, cap: Cap, addedCount = 1): Promise<boolean> {
  if (addedCount === 0 || (await session.isPro())) return false;
  const table = RECORD_TABLES[cap];
  const liveRows = await session.orm
    .select({ id: table.id })
    .from(table)
    .where(isNull(table.deletedAt))
    .limit(FREE_CAPS[cap]);
  return liveRows.length + addedCount > FREE_CAPS[cap];
}
