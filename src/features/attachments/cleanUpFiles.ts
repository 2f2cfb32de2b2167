import type { Dependencies } from '@/database/dependencies';

export async function cleanUpFiles(_dependencies: Dependencies): Promise<void> {}
