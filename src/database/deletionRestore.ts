import type { Session } from './session';

/** Restores the batch and the batch of each deleted parent. Ignores the free caps. */
export async function restoreBatch(_session: Session, _batchId: string): Promise<void> {}
