import { strings } from '@/i18n';
import type { WidgetContent } from '@/services/widget';

/** Must equal the widget's name in `app.config.ts`. */
export const WIDGET_NAME = 'Deadlines';

/** Shown on a day that the stored snapshot does not cover. */
export const STALE_CONTENT: WidgetContent = { type: 'message', ...strings.widget.stale };
