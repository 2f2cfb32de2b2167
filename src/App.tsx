/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/services';
import { AppProviders } from '@/startup/AppProviders';

void preventAutoHideAsync();

const routeContext = require.context('../app');

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
