import { router } from 'expo-router';

import type { Cap } from '@/domain/caps';

export function useCapGuard(): (cap: Cap, href: string) => void {
  return (_cap, href) => router.push(href);
}
