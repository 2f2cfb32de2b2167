import { markup } from './markup';

test('escapes interpolated text', () => {
  expect(markup`<p>${`<b a="1" b='2'>&amp;`}</p>`.html).toBe(
    '<p>&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;amp;</p>',
  );
});

test('escapes nested markup only once', () => {
  expect(markup`<p>${[markup`<b>${'&'}</b>`, '<']}</p>`.html).toBe('<p><b>&amp;</b>&lt;</p>');
});

test('prints zero, and nothing for null or false', () => {
  expect(markup`${0}${null}${false}`.html).toBe('0');
});
