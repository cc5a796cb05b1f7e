import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { expect, test } from 'vitest';
import { MarkdownText } from './MarkdownText';

const renderMarkdown = (source: string) =>
  renderToStaticMarkup(createElement(MarkdownText, null, source));

test('bold text closes between punctuation and a Korean particle', () => {
  expect(renderMarkdown('**발열(fever)**은')).toContain('<strong>발열(fever)</strong>은');
});

test('raw HTML stays text', () => {
  expect(renderMarkdown('<b>bold</b>')).toContain('&lt;b&gt;bold&lt;/b&gt;');
});

test.each(['https://example.test/', 'http://example.test/', 'tel:119'])('%s is a link', (url) => {
  expect(renderMarkdown(`[Open](${url})`)).toContain(`href="${url}"`);
});

test.each(['[Open](javascript:void)', '[Open](/console/)', '![Photo](data:image/png;base64,AA)'])(
  '%s stays text',
  (source) => {
    expect(renderMarkdown(source)).toContain(`<p>${source}</p>`);
  },
);

test('a table renders as a table', () => {
  expect(renderMarkdown('| Age |\n| - |\n| 40 |')).toContain('<td>40</td>');
});

test('ranges written with a tilde are not struck through', () => {
  expect(renderMarkdown('3~4일, 1~2회')).toContain('3~4일, 1~2회');
});
