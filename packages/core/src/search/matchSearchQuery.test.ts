import { expect, test } from 'vitest';

import { findHighlightRanges, matchesSearchQuery } from './matchSearchQuery';
import { parseSearchQuery } from './parseSearchQuery';

function listHighlights(text, query) {
  const ranges = findHighlightRanges(text, parseSearchQuery(query));
  return ranges.map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['reuniao', 'A reunião acabou', 'reunião'],
  ['cafe', '😀 café, sim', 'café'],
  ['strasse', 'In der Straße 5', 'Straße'],
  ['straße', 'IN DER STRASSE', 'STRASSE'],
  ['lodz', 'Miasto Łódź.', 'Łódź'],
  ['istanbul', 'İstanbul’da', 'İstanbul'],
  ['οδος', 'Η ΟΔΌΣ', 'ΟΔΌΣ'],
  ["o'brien", 'Ask O’Brien now', 'O’Brien'],
  ['o’brien', 'Ask OʼBrien now', 'OʼBrien'],
  ['smith ', "Smith's car", 'Smith'],
  ['東京', '明日東京に行きます', '東京'],
  ['データ', 'そのﾃﾞｰﾀを', 'ﾃﾞｰﾀ'],
  ['nhk', 'それはＮＨＫです', 'ＮＨＫ'],
  ['계약서', '어제 계약서를 받았다', '계약서'],
  ['สัญญา', 'เขาเซ็นสัญญาแล้ว', 'สัญญา'],
  ['محمد', 'قال مُحَمَّد نعم', 'مُحَمَّد'],
  ['depos', 'The deposition began', 'deposition'],
  ['“red van”', 'A red door, a red van', 'red van'],
  ['"red v', 'A red door, a red van', 'red van'],
  ['covid-19', '19 cases of COVID 19', 'COVID 19'],
  ['NOT', 'I did not', 'not'],
  ['van "red van"', 'A red van', 'red van'],
])('%s highlights its original letters in %s, composed or decomposed', (query, text, expected) => {
  for (const form of ['NFC', 'NFD'])
    expect(listHighlights(text.normalize(form), query)).toEqual([expected.normalize(form)]);
});

test('words match in any order', () => {
  expect(matchesSearchQuery('The van was red', parseSearchQuery('red van'))).toBe(true);
});

test.each([
  ['red van', 'A red door'],
  ['"red van"', 'The van was red'],
  ['depos ', 'The deposition'],
  ['"depos"', 'The deposition'],
  ['position', 'The deposition'],
  ['red OR blue', 'A red van'],
  ['東京', '京都の東'],
  ['かき', 'かぎ'],
  ['कम ', 'काम'],
  ['?!', 'What?!'],
])('%j does not match %s', (query, text) => {
  expect(matchesSearchQuery(text, parseSearchQuery(query))).toBe(false);
});
