import { expect, test } from 'vitest';

import { formatSrt, formatVtt } from './subtitles';

function buildTranscript(...segmentFields) {
  const defaults = { speaker: 'Dana', startMs: 0, endMs: 2000, text: 'Hello.', words: [] };
  return { segments: segmentFields.map(fields => ({ ...defaults, ...fields })) };
}

function listSrtCues(srt) {
  return srt
    .trim()
    .split('\n\n')
    .map(cue => cue.split('\n'))
    .map(([, timing, ...lines]) => ({ timing, lines }));
}

test('SRT numbers its cues and labels their speakers', () => {
  expect(formatSrt(buildTranscript({}, { speaker: 'Lee', startMs: 2000, endMs: 2500 }))).toBe(
    '1\n00:00:00,000 --> 00:00:02,000\nDana: Hello.\n\n2\n00:00:02,000 --> 00:00:02,500\nLee: Hello.\n'
  );
});

test.each([
  [5, '00:00:00,005 --> 00:00:01,005'],
  [3_599_999, '00:59:59,999 --> 01:00:00,999'],
  [36_000_000, '10:00:00,000 --> 10:00:01,000'],
])('SRT formats a cue at %i ms', (startMs, timing) => {
  const srt = formatSrt(buildTranscript({ startMs, endMs: startMs + 1000 }));
  expect(listSrtCues(srt)).toMatchObject([{ timing }]);
});

test('a long segment becomes captions of two lines of up to 42 characters', () => {
  const text =
    'We left the warehouse a little after nine and drove straight to the harbor, where the second truck was waiting.';
  expect(listSrtCues(formatSrt(buildTranscript({ text }))).map(cue => cue.lines)).toEqual([
    ['Dana: We left the warehouse a little after', 'nine and drove straight to the harbor,'],
    ['Dana: where the second truck was waiting.'],
  ]);
});

test('text without spaces wraps at half as many characters', () => {
  const [cue] = listSrtCues(formatSrt(buildTranscript({ text: '東'.repeat(60) })));
  expect(cue.lines).toEqual([`Dana: ${'東'.repeat(18)}`, '東'.repeat(21)]);
});

test('a caption ends before a long pause, at the times of its words', () => {
  const words = [
    { text: 'Well', startMs: 0, endMs: 400 },
    { text: 'no', startMs: 9000, endMs: 9500 },
  ];
  const srt = formatSrt(buildTranscript({ text: 'Well no', endMs: 9500, words }));
  expect(listSrtCues(srt).map(cue => cue.timing)).toEqual([
    '00:00:00,000 --> 00:00:00,400',
    '00:00:09,000 --> 00:00:09,500',
  ]);
});

test('text cannot start another SRT cue', () => {
  const srt = formatSrt(buildTranscript({ text: 'a\n\n2\n00:00:05,000 --> 00:00:06,000\nb' }));
  expect(srt.match(/-->|\n\n/g)).toEqual(['-->']);
});

test('VTT escapes the speaker and the text', () => {
  expect(formatVtt(buildTranscript({ speaker: 'R&D>', text: "<b> isn't --> bold" }))).toBe(
    "WEBVTT\n\n00:00:00.000 --> 00:00:02.000\n<v R&amp;D&gt;>&lt;b&gt; isn't --&gt; bold</v>\n"
  );
});
