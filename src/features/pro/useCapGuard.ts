import { router } from 'expo-router';

import { wouldExceedCap } from '@/database/caps';
import type { Cap } from '@/domain/caps';
import { useDependencies } from '@/features/common/DependenciesContext';

/** The returned function opens the form at `href`, or at the cap the Pro page and then the form. */
export function useCapGuard(): (cap: Cap, href: string) => void {
  const { database } = useDependencies();

  return async (cap, href) => {
    // A failed check opens the form, whose save checks the cap again.
    const isAtCap = await database
      .read((session) => wouldExceedCap(session, cap))
      .catch(() => false);
    router.navigate(isAtCap ? { pathname: '/pro', params: { cap, next: href } } : href);
  };
}
