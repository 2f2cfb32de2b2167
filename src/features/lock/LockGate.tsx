import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { useColors } from '@/ui/ThemeProvider';

import { LockScreen } from './LockScreen';
import { createLockStore } from './lockStore';
import { LockStoreContext } from './LockStoreContext';
import { PrivacyCover } from './PrivacyCover';

/** Hides `children` while the app is locked. They stay mounted, so that forms keep their state. */
export function LockGate({ children }: PropsWithChildren) {
  const services = useServices();
  const colors = useColors();
  const [lockStore] = useState(() => createLockStore(services));
  const { status, isEnabled, isAppActive, load, handleLifecycleChange } = useStore(lockStore);
  const { appLifecycle, screenPrivacy } = services;

  useEffect(() => {
    void load();
    return appLifecycle.subscribe(handleLifecycleChange);
  }, [appLifecycle, handleLifecycleChange, load]);

  useEffect(() => {
    // If the system refuses, `PrivacyCover` still hides the records.
    screenPrivacy.setEnabled(isEnabled).catch(() => {});
  }, [screenPrivacy, isEnabled]);

  const isUnlocked = status === 'unlocked';

  return (
    <LockStoreContext value={lockStore}>
      <View style={[styles.fill, { backgroundColor: colors.background }]}>
        <View
          aria-hidden={!isUnlocked}
          collapsable={false}
          style={[styles.fill, !isUnlocked && styles.hidden]}
        >
          {children}
        </View>
        {!isUnlocked && status !== 'loading' && <LockScreen status={status} />}
        {isUnlocked && isEnabled && !isAppActive && <PrivacyCover />}
      </View>
    </LockStoreContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views, and their scroll positions with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
