import type { CalendarDate } from '@/domain/calendarDate';
import { groupBy } from '@/domain/groupBy';

export interface Group<Item, Key = string> {
  key: Key;
  items: Item[];
}

/** Returns null when `values` is empty. */
export function getMedian(values: number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const lower = sortedValues[Math.ceil(values.length / 2) - 1];
  const upper = sortedValues[Math.floor(values.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

export function countMatches<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length;
}

/** Returns a copy, earliest first. Items of the same date keep their order. */
export function sortByDate<Item>(items: Item[], getDate: (item: Item) => CalendarDate): Item[] {
  return [...items].sort((first, second) => {
    const [firstDate, secondDate] = [getDate(first), getDate(second)];
    return Number(firstDate > secondDate) - Number(firstDate < secondDate);
  });
}

/** Returns the largest group first. */
export function rankGroups<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Group<Item, Key>[] {
  return [...groupBy(items, getKey)]
    .map(([key, groupItems]) => ({ key, items: groupItems }))
    .sort((first, second) => second.items.length - first.items.length);
}

/** Joins names that differ only in case or spacing, under their most frequent spelling. */
export function rankByName<Item>(items: Item[], getName: (item: Item) => string): Group<Item>[] {
  const groups = rankGroups(items, (item) => getName(item).replace(/\s/g, '').toLowerCase());
  return groups.map((group) => {
    const [spelling] = rankGroups(group.items, (item) => getName(item).replace(/\s+/g, ' '));
    return { key: spelling?.key ?? group.key, items: group.items };
  });
}

/** Months since year 0, which makes consecutive months consecutive integers. */
export function toMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

export function getMonthStart(monthIndex: number): CalendarDate {
  const month = String((monthIndex % 12) + 1).padStart(2, '0');
  return `${Math.floor(monthIndex / 12)}-${month}-01`;
}

/** Returns the first day of each month from that of `firstDate` through that of `lastDate`. */
export function listMonthStarts(firstDate: CalendarDate, lastDate: CalendarDate): CalendarDate[] {
  const firstIndex = toMonthIndex(firstDate);
  const monthCount = toMonthIndex(lastDate) - firstIndex + 1;
  return Array.from({ length: monthCount }, (_, offset) => getMonthStart(firstIndex + offset));
}

/** Returns one group for each of `monthStarts`, including the empty ones. */
export function groupByMonth<Item>(
  items: Item[],
  getDate: (item: Item) => CalendarDate,
  monthStarts: CalendarDate[],
): Group<Item>[] {
  const groups = groupBy(items, (item) => toMonthIndex(getDate(item)));
  return monthStarts.map((key) => ({ key, items: groups.get(toMonthIndex(key)) ?? [] }));
}
