import type { Widget, WidgetSnapshot } from '@/services/widget';

export interface FakeWidget extends Widget {
  /** The last published snapshot, or null before the first. */
  getSnapshot(): WidgetSnapshot | null;
}

export function createFakeWidget(): FakeWidget {
  let storedSnapshot: WidgetSnapshot | null = null;

  return {
    getSnapshot: () => storedSnapshot,
    async publish(snapshot) {
      storedSnapshot = snapshot;
    },
  };
}
