import type { Dependencies } from '@/database/dependencies';

export async function recognizePendingText(_dependencies: Dependencies): Promise<void> {}
