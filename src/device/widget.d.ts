import type { Widget } from '@/services/widget';

/** Implemented in `widget.ios.ts` and `widget.android.ts`. */
export declare function createWidget(): Widget;
