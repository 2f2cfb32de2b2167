import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import type { KeyValueStore } from '@/services/keyValueStore';
import { useServices } from '@/services/ServicesContext';
import { DEFAULT_SETTINGS, readSettings, type Settings, updateSettings } from '@/services/settings';

import { LOCAL_QUERY_KEY } from './localQueryKey';

export function createSettingsQuery(keyValueStore: KeyValueStore) {
  return queryOptions({
    queryKey: [LOCAL_QUERY_KEY, 'settings'],
    queryFn: () => readSettings(keyValueStore),
    gcTime: Infinity,
  });
}

/** The app loads the settings before it renders its first screen. */
export function useSettings(): Settings {
  const { keyValueStore } = useServices();
  return useQuery(createSettingsQuery(keyValueStore)).data ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings() {
  const { keyValueStore } = useServices();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(keyValueStore, changes),
  });
}
