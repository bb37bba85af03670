import { factKindSchema } from '@quotepin/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../tests/support/createAnalysisDocument';
import { createExtractiveAnalyzer } from './extractiveAnalyzer';

const analyzer = createExtractiveAnalyzer();
const SECTIONS = [
  { heading: 'Signing', question: 'When was the lease signed?' },
  ...factKindSchema.options.map(factKind => ({ heading: factKind, factKind })),
];

function runTemplate(document, signal = new AbortController().signal) {
  return analyzer.analyzeDocuments(
    { mode: 'template', prompt: '', sections: SECTIONS },
    [document],
    signal
  );
}

test.each([
  ['en-GB', true],
  ['de', false],
])('reports whether it supports %s', (languageTag, expected) => {
  expect(analyzer.supportsLanguage(languageTag)).toBe(expected);
});

test('returns every section of a template in order, even when it is empty', async () => {
  expect(await runTemplate(createAnalysisDocument([]))).toEqual(
    SECTIONS.map(({ heading }) => ({ heading, claims: [] }))
  );
});

test('heads a loose match for a question as the closest passages', async () => {
  const [section] = await analyzer.analyzeDocuments(
    { mode: 'question', prompt: 'Which clinic supplied the medication?' },
    [createAnalysisDocument([['Ann', 'The hospital gave me the pills.']])],
    new AbortController().signal
  );
  expect(section.heading).toBe('Closest passages');
});

test('rejects when the signal is aborted', async () => {
  await expect(runTemplate(createAnalysisDocument([]), AbortSignal.abort())).rejects.toThrow(
    'aborted'
  );
});

test('gives the same result after analyzing other text', async () => {
  const document = createAnalysisDocument([
    ['Ann', "We signed Okoro's lease on March 3rd. Later we painted Okoro's shop."],
  ]);
  const expected = await runTemplate(document);
  await runTemplate(createAnalysisDocument([['Bob', "The van was Okoro's."]]));
  expect(await runTemplate(document)).toEqual(expected);
});

test('quotes only exact substrings of the cited segments', { timeout: 120_000 }, async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'We signed the lease',
      'on March 3rd.',
      'um,',
      'I’m not sure',
      'No.',
      'Did you pay $5,000?',
      '\u00a0',
      '\n',
      'constructor'
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 })
  );
  const text = fc.array(fragment, { minLength: 1 }).map(fragments => fragments.join(' '));
  const turns = fc.array(fc.tuple(fc.constantFrom('Ann', 'Bob'), text), { minLength: 10 });
  await fc.assert(
    fc.asyncProperty(turns, async transcript => {
      const document = createAnalysisDocument(transcript);
      const claims = (await runTemplate(document)).flatMap(section => section.claims);
      expect(claims).not.toEqual([]);
      for (const { segmentId, quote } of claims.flatMap(claim => claim.references)) {
        expect(document.segments.find(({ id }) => id === segmentId).text).toContain(quote);
      }
    }),
    { seed: 1, numRuns: 12 }
  );
});
