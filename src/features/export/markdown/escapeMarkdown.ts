const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/**
 * Syntax that works anywhere in a line: emphasis, code, links, HTML, tables, character
 * references, heading marks, and the bare addresses that GitHub Flavored Markdown links.
 */
const INLINE_SYNTAX = /[\\`*_[\]<~|]|&(?=#?\w+;)|#(?=#*(?:\s|$))|:(?=\/\/)|(?<=\bwww)\./gi;
const BLOCK_MARKER = /^[-+=>]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])(?=\s|$)/;
const INDENTATION = /^[ \t]+/;

function escapeLine(line: string): string {
  return line
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(BLOCK_MARKER, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2')
    .replace(INDENTATION, (indentation) =>
      Array.from(indentation, (character) => `&#${character.charCodeAt(0)};`).join(''),
    );
}

/** Escapes `text` for a heading or a label. Line breaks become spaces. */
export function escapeInlineText(text: string): string {
  return escapeLine(text.replace(/\s+/g, ' ').trim());
}

/** Escapes `text` as lines of Markdown that keep its indentation and its line breaks. */
export function escapeMultilineText(text: string): string[] {
  const lines = text
    .trimEnd()
    .split(LINE_BREAK)
    .map((line) => escapeLine(line.trimEnd()));
  // Two trailing spaces are a hard line break.
  return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line));
}
