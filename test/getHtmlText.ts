/** Returns the body of `html` without its tags, with one space between elements. */
export function getHtmlText(html = ''): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(\s|<[^>]*>)+/g, ' ')
    .trim();
}
