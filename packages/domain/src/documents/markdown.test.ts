import { expect, test } from 'vitest';

import { renderMarkdown } from './markdown';

test('renders headings and emphasis', () => {
  expect(renderMarkdown('## Limits\n\nA **static** drawdown')).toBe(
    '<h2>Limits</h2>\n<p>A <strong>static</strong> drawdown</p>\n',
  );
});

test.each([
  ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
  ['A <b>bold</b> word', 'A &lt;b&gt;bold&lt;/b&gt; word'],
  ['<code><img src=x onerror=alert(1)//', '&lt;code&gt;&lt;img src=x onerror=alert(1)//'],
  ['<!-- note -->', '&lt;!-- note --&gt;'],
])('keeps the markup in %s as text', (markdown, expectedText) => {
  expect(renderMarkdown(markdown)).toBe(`<p>${expectedText}</p>\n`);
});

test.each(['https://example.com/rules', 'mailto:help@example.com'])('links to %s', (url) => {
  expect(renderMarkdown(`[Help](${url})`)).toBe(`<p><a href="${url}">Help</a></p>\n`);
});

test.each([
  'javascript:alert(1)',
  'javascript&colon;alert(1)',
  'http://example.com',
  '//example.com',
  'phasecrest://sign-in',
  'data:text/html,x',
])('shows only the label of a link to %s', (url) => {
  expect(renderMarkdown(`[Help](${url})`)).toBe('<p>Help</p>\n');
});

test('a quote in a link cannot end its attribute', () => {
  expect(renderMarkdown('[Help](https://example.com/"onclick="x)')).not.toContain('"onclick');
});

test('replaces an image with its escaped description', () => {
  expect(renderMarkdown('![<b>Chart](https://example.com/chart.png)')).toBe(
    '<p>&lt;b&gt;Chart</p>\n',
  );
});
