import { expect, test } from 'vitest';

import { createSafeFileName } from './createSafeFileName';

test.each([
  ["-O'Brien #2 50% Müller/会議", 'OBrien-2-50-Müller-会議.txt'],
  ['Müller'.normalize('NFD'), 'Müller.txt'],
  ['../../notes', 'notes.txt'],
  ['a:b*c?\n"d"', 'a-b-c-d.txt'],
  ['🎙️ ???', 'Quotepin.txt'],
  ['CON', 'Quotepin-CON.txt'],
])('the title %j gives %s', (title, expected) => {
  expect(createSafeFileName(title, 'txt')).toBe(expected);
});

test('the longest title gives a name within 255 bytes', () => {
  expect(Buffer.byteLength(createSafeFileName('𠮷'.repeat(120), 'docx'))).toBeLessThanOrEqual(255);
});
