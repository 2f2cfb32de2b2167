import type { LaunchOptions } from '../../dev/preview/previewApi';

export const PRO_SAMPLES: LaunchOptions = { hasSampleRecords: true, isPro: true };
export const PRO_LONG_SAMPLES: LaunchOptions = { hasLongContentRecords: true, isPro: true };
