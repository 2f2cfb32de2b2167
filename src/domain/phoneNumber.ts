const EXTENSION = /(?<=\d)[\s,;(]*(?:extension|ext\.?|x|#)\s*(\d+)/i;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

// Digits, then any capital letters that hyphens join to them, as in 1-800-MEDICARE.
const PHONE_NUMBER = /\+?\(?\d[\d\s().\u2010-\u2015-]*(?:(?<=-)[A-Z][A-Z\d-]*)?/;

function convertLetterToDigit(letter: string): string {
  return String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter)));
}

/** Returns the first number in `text` as keypad characters, with a pause before an extension. */
export function toDialString(text: string): string {
  const digits = (PHONE_NUMBER.exec(text)?.[0] ?? '')
    .replace(/[A-Z]/g, convertLetterToDigit)
    .replace(/[^\d+]/g, '');
  const extension = EXTENSION.exec(text)?.[1];
  return extension ? `${digits},${extension}` : digits;
}
