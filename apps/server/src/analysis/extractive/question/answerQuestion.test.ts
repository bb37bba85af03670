import { describe, expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { splitTurns } from '../text/turns';
import { answerQuestion, findClosestPassages } from './answerQuestion';
import { createPassageIndex } from './passageIndex';

const INTERVIEW = [
  ['Counsel', 'Who drafted the contract?'],
  ['Ann Lee', 'A lawyer in town.'],
  ['Counsel', 'When was the contract signed?'],
  ['Ann Lee', 'March 3rd.'],
  ['Counsel', 'When did your father pass away?'],
  ['Ann Lee', 'In 2019.'],
];

function findClaims(prompt, ...transcripts) {
  const turns = transcripts.flatMap(transcript => splitTurns(createAnalysisDocument(transcript)));
  return answerQuestion(prompt, createPassageIndex(turns));
}

function findQuotes(prompt, ...transcripts) {
  return findClaims(prompt, ...transcripts).flatMap(claim =>
    claim.references.map(({ quote }) => quote)
  );
}

test('cites only the reply to the matching question', () => {
  expect(findQuotes('When was the contract signed?', INTERVIEW)).toEqual(['March 3rd.']);
});

test('shows a short answer with its question', () => {
  const [claim] = findClaims('When was the contract signed?', INTERVIEW);
  expect(claim.text).toBe('Ann Lee: March 3rd. (asked “When was the contract signed?”)');
});

test('matches a paraphrase', () => {
  expect(findQuotes('When did her parent die?', INTERVIEW)).toEqual(['In 2019.']);
});

test.each(['Was the warehouse insured?', 'How much did the contract cost?', 'When?', '?!'])(
  'declines "%s"',
  prompt => {
    expect(findClaims(prompt, INTERVIEW)).toEqual([]);
  }
);

test('answers from a transcript without punctuation', () => {
  const transcript = [
    ['Speaker 1', 'when was the contract signed'],
    ['Speaker 2', 'march third'],
    ['Speaker 1', 'who was there'],
    ['Speaker 2', 'my sister'],
  ];
  expect(findQuotes('When was the contract signed?', transcript)).toEqual(['march third']);
});

test('cites the answer in each file', () => {
  const otherInterview = [['Tom Lee', 'We signed the contract on March 17th.']];
  expect(findQuotes('When was the contract signed?', INTERVIEW, otherInterview)).toEqual([
    'March 3rd.',
    'We signed the contract on March 17th.',
  ]);
});

test('prefers the speaker that the question names', () => {
  const otherInterview = [['Tom Lee', 'I signed the contract on March 17th.']];
  expect(findQuotes('When did Tom Lee sign the contract?', INTERVIEW, otherInterview)).toEqual([
    'I signed the contract on March 17th.',
  ]);
});

test('adds the correction of an answer that the speaker withdrew', () => {
  const transcript = [
    ['Counsel', 'How many pallets were delivered?'],
    ['Ann', 'Six pallets.'],
    ['Counsel', 'Look at the list.'],
    ['Ann', 'Sorry, make that nine.'],
  ];
  expect(findQuotes('How many pallets were delivered?', transcript)).toEqual([
    'Six pallets.',
    'Sorry, make that nine.',
  ]);
});

test('cites at most five segments', () => {
  const transcripts = Array(8).fill([
    ['Ann', 'The contract was signed'],
    ['Ann', 'on March 3rd.'],
  ]);
  expect(findQuotes('When was the contract signed?', ...transcripts)).toHaveLength(4);
});

test("answers a question without a subject with the named speaker's main points", () => {
  const transcript = [
    ['Ann', 'The boiler failed in December.'],
    ['Bob', 'The plumber replaced the valve.'],
  ];
  expect(findQuotes('What did Bob say?', transcript)).toEqual(['The plumber replaced the valve.']);
});

test('cites the reply, and not the remark that introduces its question', () => {
  const transcript = [
    ['Counsel', 'Now, the warehouse lease. Was it renewed?'],
    ['Ann', 'Twice.'],
  ];
  expect(findQuotes('Was there a warehouse lease?', transcript)).toEqual(['Twice.']);
});

test("cites the reply to the interviewer's shorter form of the question", () => {
  const transcript = [
    ...INTERVIEW,
    ['Counsel', 'Who did you report it to?'],
    ['Ann Lee', 'The foreman.'],
  ];
  expect(findQuotes('Who did Ann report the problem to?', transcript)).toEqual(['The foreman.']);
});

describe('findClosestPassages', () => {
  function findClosestQuotes(prompt) {
    const document = createAnalysisDocument([
      ...INTERVIEW,
      ['Counsel', 'Who gave you the pills?'],
      ['Ann Lee', 'The nurse at the hospital.'],
    ]);
    const claims = findClosestPassages(prompt, createPassageIndex(splitTurns(document)));
    return claims.map(claim => claim.references[0].quote);
  }

  test('ranks a passage with loosely related words first', () => {
    expect(findClosestQuotes('Which clinic supplied the medication?')[0]).toBe(
      'The nurse at the hospital.'
    );
  });

  test('finds none for an unstated detail of a spoken subject', () => {
    expect(findClosestQuotes('Was the contract translated?')).toEqual([]);
  });

  test('finds none for an unrelated subject', () => {
    expect(findClosestQuotes('Did the volcano erupt?')).toEqual([]);
  });
});

describe('in a long meeting', () => {
  const otherTurns = Array(60)
    .fill([
      ['Ann', 'The car park needs new lamps near the gate.'],
      ['Bob', 'The caretaker will order them from the depot.'],
    ])
    .flat();
  const budgetTurns = [
    ['Cat', 'The budget has shrunk by a third.'],
    ['Bob', 'Salaries take most of the budget.'],
    ['Cat', 'A grant could restore the budget.'],
  ];
  const meeting = [...otherTurns, ...budgetTurns, ...otherTurns];

  test('cites only the discussion of the topic', () => {
    const quotes = findQuotes('What was said about the budget?', meeting);
    expect(quotes.sort()).toEqual(budgetTurns.map(([, text]) => text).sort());
  });

  test('declines a topic that was not discussed', () => {
    expect(findClaims('What was said about the volcano?', meeting)).toEqual([]);
  });
});

test('quotes a repeated sentence once', () => {
  const transcript = Array(3).fill(['Ann', 'We signed the contract in March.']);
  expect(findQuotes('When was the contract signed?', transcript)).toEqual([
    'We signed the contract in March.',
  ]);
});

test('separates the sentences of an unpunctuated answer', () => {
  const [claim] = findClaims('When was the contract signed?', [
    ['Ann', 'we signed the contract on the third of march'],
    ['Ann', 'it was raining'],
  ]);
  expect(claim.text).toBe('Ann: We signed the contract on the third of march. It was raining');
});
