import { markup, type Content, type Markup } from './markup';

/** Stands in a table cell whose value was not recorded or does not apply. */
export const EMPTY_CELL = '—';

export type LabeledValue = [label: string, value: Content];

export function renderSection(heading: string, content: Content, note?: string): Markup {
  return markup`<section><h2>${heading}</h2>${note ? renderNote(note) : null}${content}</section>`;
}

export function renderNote(text: string): Markup {
  return markup`<p class="note">${text}</p>`;
}

/** A smaller second line in a cell. */
export function renderDetail(content: Content): Content {
  return content ? markup`<span class="detail">${content}</span>` : null;
}

export function renderIdentifier(value: string): Markup {
  return markup`<span class="identifier">${value}</span>`;
}

/** Keeps the line breaks and spaces of `text`. */
export function renderVerbatim(text: string): Markup {
  return markup`<div class="verbatim">${text}</div>`;
}

/** A label beside each value. Entries without a value are left out. */
export function renderFacts(facts: LabeledValue[]): Markup {
  const rows = facts
    .filter(([, value]) => value !== null && value !== false && value !== '')
    .map(([label, value]) => markup`<tr><th>${label}</th><td>${value}</td></tr>`);
  return markup`<table class="facts">${rows}</table>`;
}

/** A row of boxes with one headline number each. */
export function renderFigures(figures: LabeledValue[]): Markup {
  const cells = figures.map(
    ([label, value]) =>
      markup`<td><span class="figure">${value}</span><span class="label">${label}</span></td>`,
  );
  return markup`<table class="figures"><tr>${cells}</tr></table>`;
}

export function renderSideBySide(left: Markup, right: Markup): Markup {
  return markup`<div class="columns unbroken">${left}${right}</div>`;
}

export function renderUnbroken(content: Content): Markup {
  return markup`<div class="unbroken">${content}</div>`;
}
