import { eq } from 'drizzle-orm';

import type { Session } from './database';
import { drafts } from './schema';

export type Draft = Omit<typeof drafts.$inferSelect, 'updatedAt'>;

export async function findDraft(session: Session, key: string): Promise<Draft | null> {
  return (await session.orm.select().from(drafts).where(eq(drafts.key, key)).get()) ?? null;
}

export async function saveDraft(session: Session, draft: Draft): Promise<void> {
  const row = { ...draft, updatedAt: session.now };
  await session.orm.insert(drafts).values(row).onConflictDoUpdate({ target: drafts.key, set: row });
}

export async function removeDraft(session: Session, key: string): Promise<void> {
  await session.orm.delete(drafts).where(eq(drafts.key, key));
}
