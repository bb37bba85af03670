import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createDocx } from './createDocx';

function createDocumentXml(text) {
  const segments = [{ speaker: 'Dana', startMs: 65_000, endMs: 70_000, text, words: [] }];
  return strFromU8(unzipSync(createDocx({ title: '会議 😀', segments }))['word/document.xml']);
}

function listTexts(xml) {
  return Array.from(xml.matchAll(/<w:t [^>]*>([^<]*)/g), match => match[1]);
}

test('the document has the title, the speaker, the time and the text', () => {
  expect(listTexts(createDocumentXml('I did.'))).toEqual(['会議 😀', 'Dana [1:05]', 'I did.']);
});

test('markup in the text is escaped', () => {
  expect(listTexts(createDocumentXml('</w:t> R&D')).at(-1)).toBe('&lt;/w:t&gt; R&amp;D');
});

test('a character that XML forbids becomes a space', () => {
  expect(listTexts(createDocumentXml('a\u000Bb\uFFFFc')).at(-1)).toBe('a b c');
});

test('only an Arabic or Hebrew paragraph runs right to left', () => {
  expect(createDocumentXml('שלום').match(/<w:bidi\/>/g)).toHaveLength(1);
});
