import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate } from '@/i18n/formatDate';

import { escapeInlineText, escapeMultilineText } from './escapeMarkdown';

// The functions here take plain text and escape it, so their callers never write Markdown.

/** A fact without a value is left out. */
export type Fact = [label: string, value: string | null | undefined];

export interface MarkdownEvent {
  date: CalendarDate;
  /** Orders the events of one date. */
  sortKey: string;
  title: string;
  facts?: Fact[];
  quote?: string;
}

export function renderHeading(level: 1 | 2, text: string): string {
  return `${'#'.repeat(level)} ${escapeInlineText(text)}`;
}

function listFactLines(facts: readonly Fact[]): string[] {
  const lines = facts.flatMap(([label, value]) =>
    value ? [`${label.replace(/\s+/g, ' ')}: ${value.trim()}`] : [],
  );
  return lines.length > 0 ? escapeMultilineText(lines.join('\n')) : [];
}

/** Returns one paragraph with a line for each fact. */
export function renderFacts(facts: readonly Fact[]): string {
  return listFactLines(facts).join('\n');
}

function renderEvent({ date, title, facts = [], quote }: MarkdownEvent): string {
  const factLines = listFactLines(facts);
  const quoteLines = quote?.trim() ? escapeMultilineText(quote).map((line) => `> ${line}`) : [];
  const lineBreak = factLines.length > 0 ? '  ' : '';
  return [
    `- **${formatDate(date)}** · ${escapeInlineText(title)}${lineBreak}`,
    ...[...factLines, ...quoteLines].map((line) => line && `  ${line}`),
  ].join('\n');
}

/** Returns one dated bullet for each event, oldest first. */
export function renderEvents(events: readonly MarkdownEvent[]): string[] {
  const getKey = ({ date, sortKey }: MarkdownEvent) => `${date} ${sortKey}`;
  return [...events]
    .sort((a, b) => Number(getKey(a) > getKey(b)) - Number(getKey(a) < getKey(b)))
    .map(renderEvent);
}

export function joinBlocks(blocks: readonly string[]): string {
  return `${blocks.join('\n\n')}\n`;
}
