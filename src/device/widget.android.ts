import type { Widget } from '@/services/widget';

import { publishAndroidWidget } from './widgets/androidWidget';

export function createWidget(): Widget {
  return { publish: publishAndroidWidget };
}
