import { factKindSchema } from '@quotepin/contracts';
import { describe, expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { createExcerpts } from '../excerpts/excerpt';
import { splitTurns } from '../text/turns';
import { collectFacts } from './collectFacts';

/** The texts are the alternating turns of two speakers, recorded on May 12, 2026. */
function findQuotes(factKind, ...texts) {
  const document = createAnalysisDocument(
    texts.map((text, index) => [`Speaker ${index % 2}`, text]),
    { recordedAt: '2026-05-12T12:00:00.000Z' }
  );
  return collectFacts(factKind, createExcerpts(splitTurns(document))).flatMap(claim =>
    claim.references.map(({ quote }) => quote)
  );
}

test.each([
  ['figures', 'The deposit was five thousand dollars.', 'The blue one was parked outside.'],
  ['people', 'The keys went to Renny Salcedo.', "I'm flying to Paris on Monday."],
  ['people', 'We hired Mill Road Bakery.', 'The van stopped on Canal Street.'],
  ['documents', 'The invoice came late.', 'We report to the owner.'],
  ['documents', 'The invoice came late.', 'Did you read the contract?'],
  ['decisions', 'We decided to close the shop.', 'If we decided to sell, the staff would leave.'],
  ['actionItems', "I'll send the draft on Friday.", "I'll never forget that storm."],
  ['actionItems', 'Then Olga will write the runbook.', 'The rain will stop the match.'],
  ['questions', 'Who pays for the roof repair?', 'Really?'],
  ['definitions', 'A tort is a civil wrong.', 'That means the shop closes early.'],
  ['examples', 'Metals such as copper conduct heat.', 'Copper conducts heat.'],
  ['opinions', 'I think the rent is unfair.', 'The rent rose in March, I think.'],
  ['problems', 'The pump failed twice.', 'We had no problem with the pump.'],
  ['denials', 'I never touched the safe.', "I didn't remember the alarm code."],
  ['uncertainties', "I don't recall the alarm code.", 'I recall the alarm code.'],
  ['checkableClaims', 'The plant employs 400 workers.', 'Maybe the plant employs 900 workers.'],
])('lists as %s "%s" and not "%s"', (factKind, expected, lookalike) => {
  expect(findQuotes(factKind, expected, lookalike)).toEqual([expected]);
});

test.each(factKindSchema.options)('finds no %s in small talk', factKind => {
  expect(findQuotes(factKind, 'Okay.', 'Yeah, thanks.')).toEqual([]);
});

test('lists a "No" as a denial of its question', () => {
  expect(findQuotes('denials', 'Did you open the safe?', 'No.')).toEqual(['No.']);
});

test('lists only recurring phrases as topics', () => {
  expect(
    findQuotes('topics', 'The boiler is leaking.', 'The boiler is old.', 'The gate is open.')
  ).toEqual([expect.stringContaining('boiler')]);
});

describe('chronology', () => {
  test.each([
    ['stated years', 'We opened in 2019.', 'We closed on June 9, 2021.'],
    ['a past date before a future one', 'We signed on November 2nd.', 'We will move on June 9th.'],
    ['past dates across a new year', 'I was hired on October 1st.', 'I fell on March 3rd.'],
    [
      'a date in the year stated before it',
      'I was hired on January 5th.',
      'I fell on March 3, 2021.',
    ],
  ])('orders %s', (_, earlier, later) => {
    expect(findQuotes('chronology', later, earlier)).toEqual([earlier, later]);
  });

  test("keeps the order of an account that spans the recording's month", () => {
    const account = ['We signed on March 3rd.', 'The chillers arrived on June 9th.'];
    expect(findQuotes('chronology', ...account)).toEqual(account);
  });

  test('includes a date that the witness confirms', () => {
    expect(findQuotes('chronology', 'You signed on March 3rd?', 'Yes.')).toEqual(['Yes.']);
  });

  test('leaves out a date that the witness rejects', () => {
    expect(findQuotes('chronology', 'You signed on March 3rd?', 'No.')).toEqual([]);
  });
});
