/** HTML that is safe to print: every piece of text in it has been escaped. */
export interface Markup {
  readonly html: string;
}

/** Strings are escaped, arrays are joined, and `null` and `false` print nothing. */
export type Content = Markup | string | number | null | false | readonly Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeContent(content: Content | undefined): string {
  if (content === undefined || content === null || content === false) return '';
  if (typeof content === 'number') return String(content);
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return 'html' in content ? content.html : content.map(serializeContent).join('');
}

/** Template tag that escapes each interpolated value unless it is already `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  let html = '';
  literals.forEach((literal, index) => {
    html += literal + serializeContent(values[index]);
  });
  return { html };
}
