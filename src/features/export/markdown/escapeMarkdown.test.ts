import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { escapeInlineText, escapeMultilineText } from './escapeMarkdown';

const parser = new MarkdownIt({ html: true });
const TEXT_TOKEN_TYPES = ['paragraph_open', 'paragraph_close', 'text', 'hardbreak'];

const syntaxText = fc.string({
  unit: fc.constantFrom(...'\\`*_[]()<>~|&#!-+=.:/ \t\n1a≥', '&amp;', '    ', '---', '1. '),
  maxLength: 30,
});

function parseTokens(markdown: string) {
  return parser.parse(markdown, {}).flatMap((token) => token.children ?? [token]);
}

function renderText(markdown: string): string {
  return parseTokens(markdown)
    .map((token) => (token.type === 'text' ? token.content : '\n'))
    .join('');
}

function listNonEmptyLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trimEnd())
    .filter(Boolean);
}

test('multiline text produces no markup', () => {
  const property = fc.property(syntaxText, (text) => {
    const tokens = parseTokens(escapeMultilineText(text).join('\n'));

    expect(tokens.filter((token) => !TEXT_TOKEN_TYPES.includes(token.type))).toEqual([]);
  });

  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('multiline text renders as it was typed', () => {
  const property = fc.property(syntaxText, (text) => {
    const renderedText = renderText(escapeMultilineText(text).join('\n'));

    expect(listNonEmptyLines(renderedText)).toEqual(listNonEmptyLines(text));
  });

  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('a heading keeps all of its text', () => {
  const property = fc.property(syntaxText, (text) => {
    const renderedText = renderText(`# ${escapeInlineText(text)}`);

    expect(renderedText.trim()).toBe(text.replace(/\s+/g, ' ').trim());
  });

  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('ordinary punctuation is not escaped', () => {
  const text = 'Dr. Lee (R&D) said: 2.5 mg > 1 mg, claim #4410 - "approved"!';

  expect(escapeInlineText(text)).toBe(text);
});

test('bare web addresses are not left linkable', () => {
  expect(escapeInlineText('https://a.example www.b.example')).toBe(
    'https\\://a.example www\\.b.example',
  );
});
