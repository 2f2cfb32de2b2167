import { createWidget as createNativeWidget } from 'expo-widgets';

import { addCalendarDays, toInstant } from '@/domain/calendarDate';
import { strings } from '@/i18n';
import { DEADLINES_URL, type Widget } from '@/services/widget';

import { IosWidgetView } from './widgets/IosWidgetView';
import { STALE_CONTENT, WIDGET_NAME } from './widgets/widgetConstants';
import { widgetPalettes } from './widgets/widgetPalettes';

export function createWidget(): Widget {
  const nativeWidget = createNativeWidget(WIDGET_NAME, IosWidgetView);

  return {
    async publish({ days, timeZone }) {
      // WidgetKit keeps showing the last entry, whose day counts would become wrong.
      const staleDays = days
        .slice(-1)
        .map(({ date }) => ({ date: addCalendarDays(date, 1), content: STALE_CONTENT }));

      nativeWidget.updateTimeline(
        [...days, ...staleDays].map(({ date, content }) => ({
          date: new Date(toInstant(date, '00:00', timeZone)),
          props: {
            content,
            palettes: widgetPalettes,
            heading: strings.widget.heading,
            url: DEADLINES_URL,
          },
        })),
      );
    },
  };
}
