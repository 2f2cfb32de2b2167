import { createStore } from 'zustand/vanilla';

import { strings } from '@/i18n';
import type { LifecycleState } from '@/services/appLifecycle';
import type { Services } from '@/services/services';

const BACKGROUND_TIMEOUT_MS = 60_000;

export type LockedStatus = 'locked' | 'promptFailed' | 'unreadable' | 'passcodeRemoved';

interface LockState {
  status: 'loading' | 'unlocked' | LockedStatus;
  isEnabled: boolean;
  isAppActive: boolean;
  isPrompting: boolean;
}

interface LockActions {
  /** Reads the flag, and locks if it is set or unreadable. */
  load(): Promise<void>;
  unlock(): Promise<void>;
  /** Authenticates first, and changes nothing if the user cancels. */
  setEnabled(isEnabled: boolean): Promise<void>;
  disableWithoutPasscode(): Promise<void>;
  handleLifecycleChange(lifecycleState: LifecycleState): void;
}

type LockServices = Pick<Services, 'appLifecycle' | 'authenticator' | 'clock' | 'lockFlagStore'>;

export type LockStore = ReturnType<typeof createLockStore>;

export function createLockStore(services: LockServices) {
  const { appLifecycle, authenticator, clock, lockFlagStore } = services;
  let backgroundStartTime: number | null = null;
  let isPromptPending = false;

  function hasBackgroundTimedOut() {
    if (backgroundStartTime === null) return false;
    const elapsedMs = clock.getNow().getTime() - backgroundStartTime;
    // A negative duration means that the clock was set back.
    return elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0;
  }

  async function authenticate(promptMessage: string) {
    const isAuthenticated = await authenticator.authenticate(promptMessage);
    // Android's passcode screen puts the app in the background. The timeout excludes that time.
    if (backgroundStartTime !== null && isAuthenticated) {
      backgroundStartTime = clock.getNow().getTime();
    }
    return isAuthenticated;
  }

  async function requestUnlock(): Promise<LockState['status']> {
    try {
      if ((await authenticator.getEnrolledLevel()) === 'none') return 'passcodeRemoved';
      return (await authenticate(strings.lock.unlockPrompt)) ? 'unlocked' : 'locked';
    } catch {
      return 'promptFailed';
    }
  }

  return createStore<LockState & LockActions>()((set, get) => {
    /** The system shows its prompt only to an active app. */
    async function promptIfPending() {
      if (!isPromptPending || !get().isAppActive) return;
      isPromptPending = false;
      await get().unlock();
    }

    function lockApp() {
      set({ status: 'locked' });
      isPromptPending = true;
    }

    return {
      status: 'loading',
      isEnabled: false,
      isAppActive: appLifecycle.getState() === 'active',
      isPrompting: false,

      async load() {
        try {
          set({ isEnabled: await lockFlagStore.read() });
        } catch {
          set({ status: 'unreadable' });
          return;
        }
        set({ isAppActive: appLifecycle.getState() === 'active' });
        if (get().isEnabled) lockApp();
        else set({ status: 'unlocked' });
        await promptIfPending();
      },

      async unlock() {
        if (get().isPrompting) return;
        set({ isPrompting: true });
        set({ status: await requestUnlock(), isPrompting: false });
      },

      async setEnabled(isEnabled) {
        const { enablePrompt, disablePrompt } = strings.lock.setting;
        const hasPasscode = (await authenticator.getEnrolledLevel()) !== 'none';
        const isAllowed = hasPasscode
          ? await authenticate(isEnabled ? enablePrompt : disablePrompt)
          : !isEnabled;
        if (!isAllowed) return;
        await lockFlagStore.write(isEnabled);
        set({ isEnabled });
      },

      async disableWithoutPasscode() {
        // No prompt can succeed without a passcode, so the app opens even if the write fails.
        set({ status: 'unlocked', isEnabled: false });
        await lockFlagStore.write(false);
      },

      handleLifecycleChange(lifecycleState) {
        if (lifecycleState === 'background') backgroundStartTime ??= clock.getNow().getTime();
        if (lifecycleState === 'active') {
          if (get().isEnabled && hasBackgroundTimedOut()) lockApp();
          backgroundStartTime = null;
        }
        set({ isAppActive: lifecycleState === 'active' });
        void promptIfPending();
      },
    };
  });
}
