import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/keyValueStore';

export function createKeyValueStore(): KeyValueStore {
  return AsyncStorage;
}
