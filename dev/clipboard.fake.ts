import type { Clipboard } from '@/services/clipboard';

export function createFakeClipboard(): Clipboard {
  let content = '';
  return {
    readText: async () => content,
    async writeText(text) {
      content = text;
    },
  };
}
