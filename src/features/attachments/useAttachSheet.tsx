import type { ReactNode } from 'react';

import type { Owner } from '@/domain/recordTypes';

export function useAttachSheet(_owner: Owner): {
  openAttachSheet: () => void;
  attachSheet: ReactNode;
} {
  return { openAttachSheet: () => undefined, attachSheet: null };
}
