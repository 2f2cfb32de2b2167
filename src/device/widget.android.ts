import type { Widget } from '@/services/widget';

export function createWidget(): Widget {
  return { publish: async () => {} };
}
