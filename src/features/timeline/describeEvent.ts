import { CHANNELS } from '@/domain/communication';
import type { SearchTerm } from '@/domain/searchText';
import type { TimelineEvent } from '@/domain/timelineEvent';
import { strings } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';

import {
  containsTerm,
  createExcerpt,
  hasMatch,
  highlightIdentifier,
  highlightText,
  type TextSegment,
} from './searchMatches';

const MAX_MATCHED_FIELD_COUNT = 2;

/** The text of a timeline row. */
export interface EventDescription {
  title: TextSegment[];
  subtitle: TextSegment[];
  /** With a `label`, the number matches the search and takes its own line. */
  reference: { label: TextSegment[] | null; value: TextSegment[] } | null;
  excerpts: TextSegment[][];
  attachment: { fileName: TextSegment[]; excerpt: TextSegment[] | null } | null;
}

function getEventTitle(event: TimelineEvent): string {
  const { titleKey, party, approvedUntil, denialReason, caseLevel } = event;
  const channel = CHANNELS.find((value) => value === titleKey);
  if (channel && party) return strings.communications.titles[channel](party);

  const title = strings.timeline.eventTitles[titleKey];
  if (approvedUntil) {
    return strings.timeline.titleWithEndDate(title, formatShortDate(approvedUntil, event.date));
  }
  return joinDetails(
    title,
    denialReason && denialReason !== 'other' ? strings.labels.denialReason[denialReason] : null,
    caseLevel && caseLevel !== 'other' ? strings.labels.caseLevel[caseLevel] : null,
  );
}

function describeReference({ reference }: TimelineEvent, terms: readonly SearchTerm[]) {
  if (!reference) return null;
  const label = highlightText(reference.label, terms);
  const value = highlightIdentifier(reference.value, terms);
  return { label: hasMatch(label) || hasMatch(value) ? label : null, value };
}

function highlightExcerpt(text: string, terms: readonly SearchTerm[]): TextSegment[] {
  return highlightText(createExcerpt(text, terms), terms);
}

function describeAttachment({ attachment }: TimelineEvent, terms: readonly SearchTerm[]) {
  if (!attachment) return null;
  const fileName = highlightText(attachment.fileName, terms);
  const excerpt = highlightExcerpt(attachment.recognizedText ?? '', terms);
  if (hasMatch(excerpt)) return { fileName, excerpt };
  return hasMatch(fileName) ? { fileName, excerpt: null } : null;
}

export function describeEvent(
  event: TimelineEvent,
  terms: readonly SearchTerm[],
): EventDescription {
  const title = getEventTitle(event);
  const subtitle = joinDetails(event.treatmentName, event.patientName);
  // The row adds a line only to show a term that its title and subtitle do not.
  const remainingTerms = terms.filter((term) => !containsTerm(`${title} ${subtitle}`, term));
  const matchedFields = event.searchedTexts
    .filter((text) => text !== event.body)
    .map((text) => highlightExcerpt(text, remainingTerms))
    .filter(hasMatch)
    .slice(0, MAX_MATCHED_FIELD_COUNT);
  const body = event.body?.trim()
    ? [highlightText(createExcerpt(event.body, remainingTerms), terms)]
    : [];

  return {
    title: highlightText(title, terms),
    subtitle: highlightText(subtitle, terms),
    reference: describeReference(event, remainingTerms),
    excerpts: [...body, ...matchedFields],
    attachment: describeAttachment(event, remainingTerms),
  };
}
