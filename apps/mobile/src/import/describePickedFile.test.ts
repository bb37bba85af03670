import { expect, test } from 'vitest';

import { describePickedFile } from './describePickedFile';

test.each([
  ['Interview.M4A', 'audio/mp4', { title: 'Interview', mediaType: 'audio', extension: 'm4a' }],
  [
    'hearing.mkv',
    'application/octet-stream',
    { title: 'hearing', mediaType: 'video', extension: 'mkv' },
  ],
  ['Call 3.12', 'audio/mpeg', { title: 'Call 3.12', mediaType: 'audio', extension: 'media' }],
  [null, null, { title: '', mediaType: 'audio', extension: 'media' }],
])('%s of type %s is accepted', (name, mimeType, expected) => {
  expect(describePickedFile({ name, mimeType })).toEqual(expected);
});

test('a document is refused', () => {
  expect(() => describePickedFile({ name: 'notes.pdf', mimeType: 'application/pdf' })).toThrow(
    'not_media'
  );
});

test('a long name is cut without splitting a surrogate pair', () => {
  const { title } = describePickedFile({ name: `${'a'.repeat(119)}🎙.mp3`, mimeType: null });
  expect(title).toBe('a'.repeat(119));
});
