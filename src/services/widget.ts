import type { CalendarDate } from '@/domain/calendarDate';
import type { DeadlineTone } from '@/domain/deadlineTone';

export const MAX_WIDGET_ROW_COUNT = 3;

export interface WidgetRow {
  title: string;
  detail: string;
  badge: string;
  tone: DeadlineTone;
  url: string;
}

export interface WidgetCount {
  label: string;
  count: number;
  tone: DeadlineTone;
}

/** Finished text for one day. No field is null, because iOS stores it as a property list. */
export type WidgetContent =
  | { type: 'deadlines'; rows: WidgetRow[] }
  | { type: 'counts'; counts: WidgetCount[] }
  | { type: 'message'; title: string; detail: string };

export interface WidgetDay {
  date: CalendarDate;
  content: WidgetContent;
}

/** Consecutive days from today, so that the widget stays correct while the app is closed. */
export interface WidgetSnapshot {
  timeZone: string;
  days: WidgetDay[];
}

export interface Widget {
  /** Replaces the stored snapshot and redraws every widget on the home screen. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}

/** `path` starts with a slash. The host stays empty, so that a URL parser keeps the whole path. */
export function getAppUrl(path: string): string {
  return `onrecord://${path}`;
}

export const DEADLINES_URL = getAppUrl('/deadlines');
