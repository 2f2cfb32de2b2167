import type { CalendarDate } from '@/domain/calendarDate';
import { strings } from '@/i18n';

import type { Group } from '../figures/statistics';
import { renderBar, renderColumnChart } from '../html/charts';
import type { Markup } from '../html/markup';
import { renderTable } from '../html/table';
import { formatMonthName } from './formatValues';

/** A bar and a count for each group, and their total. */
export function renderCountTable<Key>(
  headings: { key: string; count: string },
  groups: Group<unknown, Key>[],
  getLabel: (key: Key) => string,
): Markup {
  const counts = groups.map(({ items }) => items.length);
  const maxCount = Math.max(...counts);
  const totalCount = counts.reduce((total, count) => total + count, 0);
  return renderTable(
    [
      { heading: headings.key, width: 50 },
      { heading: '' },
      { heading: headings.count, width: 21, isNumeric: true },
    ],
    [
      ...groups.map(({ key, items }) => ({
        cells: [getLabel(key), renderBar(items.length / maxCount), items.length],
      })),
      { cells: [strings.reports.printed.fields.total, null, totalCount], isTotal: true },
    ],
  );
}

export function renderMonthChart(months: Group<unknown, CalendarDate>[]): Markup {
  return renderColumnChart(
    months.map(({ key, items }) => ({
      label: formatMonthName(key),
      group: key.slice(0, 4),
      value: items.length,
    })),
  );
}
