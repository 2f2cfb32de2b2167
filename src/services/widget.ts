export type WidgetTone = 'error' | 'warning' | 'neutral';

export interface WidgetRow {
  title: string;
  detail: string;
  badge: string;
  tone: WidgetTone;
  url: string;
}

export interface WidgetCount {
  label: string;
  count: number;
  tone: WidgetTone;
}

/** Finished text for one day. No field is null, because iOS stores it as a property list. */
export type WidgetContent =
  | { type: 'deadlines'; rows: WidgetRow[] }
  | { type: 'counts'; counts: WidgetCount[] }
  | { type: 'message'; title: string; detail: string };

export interface WidgetDay {
  /** A `YYYY-MM-DD` calendar date. */
  date: string;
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
