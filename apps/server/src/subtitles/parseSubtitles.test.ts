import { formatSrt, formatVtt } from '@quotepin/core';
import { pick, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildSegments } from '../../../../tests/support/seedReadyFile';
import { parseSubtitles } from './parseSubtitles';

function formatTime(seconds) {
  return new Date(seconds * 1000).toISOString().slice(11, -1);
}

/** One cue of 2 s for each text. */
function buildVtt(...texts) {
  const cues = texts.map(
    (text, index) =>
      `${index + 1}\n${formatTime(index * 2)} --> ${formatTime(index * 2 + 2)}\n${text}\n`
  );
  return ['WEBVTT\n', ...cues].join('\n');
}

function parseVtt(content) {
  return parseSubtitles({ format: 'vtt', content });
}

function parseTurns(...texts) {
  return parseVtt(buildVtt(...texts)).map(({ speaker, text }) => [speaker, text]);
}

describe('speakers', () => {
  test('any Zoom display name is kept', () => {
    expect(
      parseTurns('dana: Hello.', 'Lee Park | Legal: Hi.', 'dana: One rule: be brief.')
    ).toEqual([
      ['dana', 'Hello.'],
      ['Lee Park | Legal', 'Hi.'],
      ['dana', 'One rule: be brief.'],
    ]);
  });

  test('a Teams voice tag is decoded', () => {
    expect(parseTurns('<v Ren&#233;e Roy>Budget: R&amp;D\nonly.</v>')).toEqual([
      ['Renée Roy', 'Budget: R&D only.'],
    ]);
  });

  test.each(['<v Dana>Ready?</v><v Lee>Yes.</v>', '- Dana: Ready?\n- Lee: Yes.'])(
    'two speakers share the cue %j',
    text => {
      expect(parseTurns(text)).toEqual([
        ['Dana', 'Ready?'],
        ['Lee', 'Yes.'],
      ]);
    }
  );

  test.each([
    'Note: it moved.',
    'Here is the thing: it moved.',
    'At 10:30 it moved.',
    'Step 2: go.',
  ])('%j is speech of the previous speaker', text => {
    expect(parseTurns('Dana: Hello.', text).at(-1)).toEqual(['Dana', text]);
  });

  test('an unlabeled cue among labeled ones is not given to the previous speaker', () => {
    const labeledTexts = range(9).map(() => '<v Dana>Hello.</v>');
    expect(parseTurns(...labeledTexts, 'Good.').at(-1)).toEqual(['Unknown speaker', 'Good.']);
  });
});

describe('segments', () => {
  test('a sentence keeps the times of its cue, which its words share', () => {
    expect(parseVtt(buildVtt('Hello.', 'I agreed.')).at(-1)).toMatchObject({
      speaker: 'Speaker 1',
      startMs: 2000,
      endMs: 4000,
      words: [
        { text: 'I', startMs: 2000, endMs: 2250 },
        { text: 'agreed.', startMs: 2250, endMs: 4000 },
      ],
    });
  });

  test("fragments join within one speaker's sentence", () => {
    expect(parseTurns('Dana: I met Mr.', 'Roy at', 'the dock and', 'Lee: When?')).toEqual([
      ['Dana', 'I met Mr. Roy at the dock and'],
      ['Lee', 'When?'],
    ]);
  });

  test('joined fragments are cut at the last sentence end within 30 s', () => {
    const [segment] = parseVtt(buildVtt(...range(20).map(() => 'left. Later')));
    expect(segment).toMatchObject({ endMs: 29_000, text: expect.stringMatching(/left\.$/) });
  });

  test('formatting is removed and other brackets stay', () => {
    expect(parseTurns('{\\an8}<i>If</i> x < 5 <inaudible>')).toEqual([
      ['Speaker 1', 'If x < 5 <inaudible>'],
    ]);
  });

  test.each([
    ['srt', formatSrt],
    ['vtt', formatVtt],
  ])('an exported %s file reads back', (format, formatSubtitles) => {
    const segments = buildSegments([
      ['the witness', `We drove ${'on and '.repeat(30)}stopped.`],
      ['Dr. O’Brien', 'Note: R&D spent < 5%.'],
      ['田中', 'はい。'],
    ]);
    expect(parseSubtitles({ format, content: formatSubtitles({ segments }) })).toMatchObject(
      segments.map(segment => pick(segment, ['speaker', 'text', 'startMs', 'endMs']))
    );
  });
});

describe('saved files', () => {
  const content = buildVtt('Dana: Hello\nagain.', 'Lee: Hi.');

  test.each([
    ['a byte order mark', `\uFEFF${content}`],
    ['CRLF', content.replaceAll('\n', '\r\n')],
    ['extra blank lines', `\n\n${content.replaceAll('\n\n', '\n\n \n\n')}\n`],
    ['double spacing', content.replaceAll('\n', '\n\n')],
    ['header metadata', content.replace('WEBVTT', 'WEBVTT\nKind: captions')],
    ['a comment', `${content}\nNOTE checked\n`],
  ])('%s changes nothing', (_, variant) => {
    expect(parseVtt(variant)).toEqual(parseVtt(content));
  });

  test.each([
    ['no WebVTT or SRT cue', 'Dana: Hello.'],
    ['Every cue is empty', buildVtt('')],
    ['near line 9', content.replace('04.000', '0x.000')],
    ['near line 5', content.replace('-->', '->')],
    ['ends before it starts', content.replace('04.000', '01.000')],
    ['A cue ends at', content.replace('00:00:04', '999:00:04')],
    ['not UTF-8', buildVtt('Ren\uFFFDe')],
    ['exceeds 10000 characters', buildVtt('a '.repeat(6000))],
  ])('bad input is refused with "%s"', (cause, badContent) => {
    expect(() => parseVtt(badContent)).toThrow(
      expect.objectContaining({
        code: 'invalid_subtitles',
        message: expect.stringContaining(cause),
      })
    );
  });
});
