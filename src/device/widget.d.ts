import type { Widget } from '@/services/widget';

/** Implemented by `widget.ios.ts` and `widget.android.ts`. */
export function createWidget(): Widget;
