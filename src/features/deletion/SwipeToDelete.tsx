import type { ReactNode } from 'react';

import type { RecordType } from '@/domain/record';

interface SwipeToDeleteProps {
  recordType: RecordType;
  id: string;
  children: ReactNode;
}

export function SwipeToDelete({ children }: SwipeToDeleteProps) {
  return children;
}
