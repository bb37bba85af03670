import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatResultText } from './formatResultText';
import { validateCitations } from './validateCitations';

const TEXTS = { first: 'We signed on March 3rd 🎙 at noon.', second: 'The deposit was paid.' };
const documents = [
  { fileId: 'file', segments: Object.entries(TEXTS).map(([id, text]) => ({ id, text })) },
];

const substringArbitrary = fc
  .tuple(fc.constantFrom(...Object.values(TEXTS)), fc.nat(35), fc.nat(35))
  .map(([text, start, end]) => text.substring(start, end));
const referenceArbitrary = fc.record({
  segmentId: fc.constantFrom('first', 'second', 'outside', '__proto__'),
  quote: fc.oneof(
    substringArbitrary,
    substringArbitrary.map(text => text.toUpperCase()),
    fc.string()
  ),
});
const textArbitrary = fc.string({
  unit: fc.constantFrom('word', ' ', '\n', '[7]', '[', ']', '1', '\0', '\uD83C'),
});
const sectionsArbitrary = fc.array(
  fc.record({
    heading: fc.option(textArbitrary),
    claims: fc.array(fc.record({ text: textArbitrary, references: fc.array(referenceArbitrary) })),
  }),
  { maxLength: 3 }
);

function checkEveryOutput(checkResult) {
  fc.assert(
    fc.property(sectionsArbitrary, sections => checkResult(validateCitations(sections, documents))),
    { seed: 1, numRuns: 200 }
  );
}

test("every citation's segment is in the scope and holds its quote", () => {
  checkEveryOutput(({ citations }) => {
    for (const { segmentId, quote } of citations)
      expect(TEXTS[segmentId]).toContain(quote.toWellFormed());
  });
});

test('the markers in resultText are exactly 1 to the citation count, in order', () => {
  checkEveryOutput(({ sections, citations }) => {
    const markers =
      formatResultText({ mode: 'template', sections }).match(/(?<=\[)\d+(?=\])/g) ?? [];
    expect([...new Set(markers.map(Number))]).toEqual(range(1, citations.length + 1));
  });
});

test('a contradiction with one invalid reference is no longer a contradiction', () => {
  const references = [
    { segmentId: 'first', quote: 'March 3rd' },
    { segmentId: 'second', quote: 'March 17th' },
  ];
  const claims = [{ text: 'Dates differ', references, contradiction: { kind: 'date' } }];
  expect(validateCitations([{ heading: null, claims }], documents).sections[0].claims).toEqual([
    { text: 'Dates differ', markers: [1] },
  ]);
});
