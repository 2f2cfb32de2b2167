// Loaded first, so that expo-router's testing library does not replace the mock from the setup file.
import 'react-native-reanimated';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, type Href, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import type { Dependencies } from '@/database/dependencies';
import { refreshEntitlement } from '@/features/pro/refreshEntitlement';
import { updateSettings } from '@/services/settings';
import { AppProviders } from '@/startup/AppProviders';
import { openDependencies } from '@/startup/openDependencies';

import { createTestServices, type TestServices } from './createTestServices';

export type TestApp = TestServices & Pick<Dependencies, 'database'>;

/** An installation that is not running yet. Seed its `database`, then pass it to `renderApp`. */
export async function createTestApp({ isPro = false, isOnboarded = true } = {}): Promise<TestApp> {
  const services = createTestServices();
  await updateSettings(services.keyValueStore, { onboardingDone: isOnboarded });
  if (isPro) {
    services.billing.setOwnedProduct('lifetime');
    await refreshEntitlement(services);
  }
  const { database } = await openDependencies(services);
  return { ...services, database };
}

/** Launches the app with the real router. Call `screen.unmount()` first to restart it. */
export async function renderApp(services: TestServices, initialUrl = '/'): Promise<void> {
  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('./app')} location={initialUrl} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function toggleSwitch(name: string | RegExp, value: boolean): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

export function navigateTo(href: Href): void {
  act(() => router.navigate(href));
}
