import type { SystemLinks } from '@/services/systemLinks';

export interface FakeSystemLinks extends SystemLinks {
  dialedNumbers: string[];
  getSettingsOpenCount(): number;
}

export function createFakeSystemLinks(): FakeSystemLinks {
  const dialedNumbers: string[] = [];
  let settingsOpenCount = 0;
  return {
    dialedNumbers,
    getSettingsOpenCount: () => settingsOpenCount,
    dial: async (phoneNumber) => void dialedNumbers.push(phoneNumber),
    async openSettings() {
      settingsOpenCount += 1;
    },
  };
}
