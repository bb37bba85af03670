import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { findContradictions } from './findContradictions';

/** A line that starts with `Q: ` is the interviewer's. Lines are separated by ` | `. */
function createInterview(speaker: string, script: string) {
  return createAnalysisDocument(
    script
      .split(' | ')
      .map(line => (line.startsWith('Q: ') ? ['Interviewer', line.slice(3)] : [speaker, line]))
  );
}

function compareInterviews(firstScript: string, secondScript: string) {
  return findContradictions([
    createInterview('Ana', firstScript),
    createInterview('Ben', secondScript),
  ]);
}

function findKinds(firstScript: string, secondScript: string) {
  return compareInterviews(firstScript, secondScript).map(claim => claim.contradiction?.kind);
}

describe('conflicts', () => {
  test.each([
    [
      'date',
      'We signed the contract on March 3rd.',
      'The contract was signed on the tenth of March.',
    ],
    ['date', 'The meeting was on Monday.', 'The meeting was on Thursday.'],
    ['date', 'I moved to Leeds in 2015.', 'She moved to Leeds in twenty eighteen.'],
    ['time', 'The alarm went off at 9:15.', 'The alarm went off at half past ten.'],
    ['amount', 'The deposit was $5,000.', 'She paid a deposit of eight thousand dollars.'],
    ['amount', 'The car was doing thirty miles an hour.', 'The car was going 55 mph.'],
    ['count', 'I saw three men in the yard.', 'There were five men in the yard.'],
    ['duration', 'The surgery took two hours.', 'The surgery lasted forty minutes.'],
    ['denial', 'I never signed the lease.', 'She signed the lease in my office.'],
    ['denial', 'The gate was locked.', "The gate wasn't locked."],
    ['denial', 'The county never warned us.', 'We warned every farm.'],
    ['denial', "I wasn't speeding.", 'He was speeding.'],
    ['denial', 'There was no warning sign.', 'There was a warning sign by the stairs.'],
  ])('finds a %s conflict between "%s" and "%s"', (kind, first, second) => {
    expect(findKinds(first, second)).toEqual([kind]);
  });

  test.each([
    ['date', 'we signed the contract on march third', 'we signed the contract on march tenth'],
    ['time', 'Q: what time did the train leave | nine thirty', 'the train left at ten forty five'],
    [
      'amount',
      'the roof cost five thousand dollars i paid it myself',
      'well the roof cost nine thousand dollars',
    ],
    ['denial', 'Q: did you lock the gate | no i did not', 'she locked the gate i watched her'],
  ])('finds a %s conflict in text without punctuation', (kind, first, second) => {
    expect(findKinds(first, second)).toEqual([kind]);
  });

  test('takes the event of a bare answer from its question', () => {
    expect(
      findKinds('Q: How much was the loan? | Forty thousand.', 'The loan was $25,000.')
    ).toEqual(['amount']);
  });

  test('takes the unit of a bare answer from its question', () => {
    expect(
      findKinds('Q: How many days did the strike last? | Three.', 'The strike lasted two weeks.')
    ).toEqual(['duration']);
  });

  test('reads a bare no as a denial of its question', () => {
    expect(findKinds('Q: Did you read the report? | No.', 'Ana read the report.')).toEqual([
      'denial',
    ]);
  });

  test('reads a yes as a statement of the value in its question', () => {
    const [claim] = compareInterviews(
      'Q: You resigned on May 4th, correct? | Yes.',
      'She resigned on June 1st.'
    );

    expect(claim?.text).toBe('The date differs: Ana confirms “May 4th”, but Ben says “June 1st”.');
  });

  test('matches an event that the speakers describe with synonyms', () => {
    expect(
      findKinds('We bought the car for $9,000.', 'They purchased the automobile for $14,000.')
    ).toEqual(['amount']);
  });

  test('matches loosely related words in two short files about one matter', () => {
    const opening = 'The flood reached the farm.';
    expect(
      findKinds(
        `${opening} | Q: How long was the lane cut off? | Nine days.`,
        `That road was closed for two days. | Q: And then? | ${opening}`
      )
    ).toEqual(['duration']);
  });

  test('reads "just the one" as a count in reply to "how many"', () => {
    expect(
      findKinds('Q: How many dogs were loose? | Just the one.', 'Three dogs were loose.')
    ).toEqual(['count']);
  });

  test('reads "that would be" as a statement of fact', () => {
    expect(
      findKinds('Q: When was the audit? | That would be June 5th.', 'The audit was on May 2nd.')
    ).toEqual(['date']);
  });

  test('does not read the determiner "no" as a correction', () => {
    expect(
      findKinds(
        'The leak started on May 6th. We had no heat in June.',
        'The leak started on June 19th.'
      )
    ).toEqual(['date']);
  });

  test('reads a short answer that ends at a comma', () => {
    expect(
      findKinds('Q: Was the generator tested? | It was, we ran it.', 'Nobody tested the generator.')
    ).toEqual(['denial']);
  });

  test('finds a denial whose question has details that the affirmation lacks', () => {
    expect(
      findKinds(
        'Q: Did the agency send you a flood warning? | No.',
        'We sent a warning to every farm.'
      )
    ).toEqual(['denial']);
  });

  test('gives a bare correction the unit of the value that it replaces', () => {
    const [claim] = compareInterviews(
      'The repair took two weeks. No, three.',
      'The repair took two weeks.'
    );

    expect(claim?.text).toBe('The duration differs: Ana says “three”, but Ben says “two weeks”.');
  });

  test('compares the corrected value of a speaker who corrects themself', () => {
    const claims = compareInterviews('The fine was $200. No, sorry, $300.', 'The fine was $200.');

    expect(claims.map(claim => claim.text)).toEqual([
      'The amount differs: Ana says “$300”, but Ben says “$200”.',
    ]);
  });

  test('reports a speaker against each of two others who agree', () => {
    const documents = ['May 4th', 'May 4th', 'May 20th'].map(date =>
      createInterview('Ana', `The fire started on ${date}.`)
    );

    expect(findContradictions(documents)).toHaveLength(2);
  });

  test('finds the one conflict among many statements that agree', () => {
    const script = Array(300).fill('The meeting started on April 2nd.').join(' | ');

    const claims = compareInterviews(
      `${script} | The warehouse lease was signed on March 3rd.`,
      `We signed the warehouse lease on March 17th. | ${script}`
    );

    expect(claims.map(claim => claim.text)).toEqual([
      'The date differs: Ana says “March 3rd”, but Ben says “March 17th”.',
    ]);
  });
});

describe('statements that do not conflict', () => {
  test.each([
    [
      'one amount in digits and words',
      'The deposit was $5,000.',
      'The deposit was five thousand dollars.',
    ],
    ['an approximate time', 'We left the bar about nine.', 'We left the bar at 9:05.'],
    ['an approximate count', 'Roughly three hundred bins spoiled.', 'In all, 304 bins spoiled.'],
    ['a time with and without p.m.', 'The shop closed at six.', 'The shop closed at 6 p.m.'],
    ['one duration in two units', 'The outage lasted two days.', 'The outage lasted 48 hours.'],
    ['a dose with and without its unit', 'Q: What is the dose? | Twenty.', 'The dose is 20 mg.'],
    ['a value within a bound', 'The repair cost more than $500.', 'The repair cost $800.'],
    [
      'a day within a month',
      'The lease was signed in March.',
      'The lease was signed on March 3rd.',
    ],
    ['a relative date', 'The lease was signed yesterday.', 'The lease was signed on May 11th.'],
    [
      'the two ends of one period',
      'The shift ran from 9:00 to 5:30.',
      'The shift ran from 9:00 to 5:30.',
    ],
    ['different actions', 'The lease started on May 1st.', 'The lease ended on June 30th.'],
    ['opposite actions', 'The train arrived at 9:00.', 'The train left at 9:40.'],
    ['different things', 'The roof repair cost $650.', 'The bike repair cost $410.'],
    ['different people', 'Maria arrived at 9:00.', 'Daniel arrived at 10:30.'],
    ['different ordinals', 'The first payment was $500.', 'The second payment was $900.'],
    [
      "each speaker's own history",
      'I have worked here for two years.',
      'I have worked here for nine years.',
    ],
    [
      'unrelated events',
      'Q: When was the wedding? | June 3rd.',
      'Q: When did the boiler fail? | June 20th.',
    ],
    ['a condition', 'If we had waited, the repair would have cost $900.', 'The repair cost $400.'],
    ['a negated value', 'The repair did not cost $900.', 'The repair cost $400.'],
    [
      'an unanswered question',
      'Q: Did the repair cost $900? | Ask the garage.',
      'The repair cost $400.',
    ],
    [
      'a correction in one turn',
      'We installed six pumps. No, sorry, eight.',
      'They installed eight pumps.',
    ],
    [
      'a correction in a later turn',
      'We installed six pumps. | Q: Are you sure? | Sorry, eight.',
      'They installed eight pumps.',
    ],
    [
      'a correction without punctuation',
      'we installed six pumps no wait eight pumps',
      'they installed eight pumps',
    ],
    [
      'a correction of the day alone',
      'The crane left on July 10th. Sorry, the 17th.',
      'The crane left on July 17th.',
    ],
    [
      'a correction of the year alone',
      'The shop opened in 2019. No, sorry, 2018.',
      'The shop opened in 2018.',
    ],
    ['a British half hour', 'The pub closed at half eleven.', 'The pub closed at 11:30.'],
    ['a count hedged with "-odd"', 'We took thirty-odd children.', 'We took 33 children.'],
    [
      'a reply to a supposition',
      'Q: And if the roof failed? | Then the repair costs $900.',
      'The repair costs $400.',
    ],
    [
      'a denial about a person of another gender',
      'She never phoned the bank.',
      'He phoned the bank.',
    ],
    [
      'a claim that is put to the listener',
      'I never signed the lease.',
      'Q: You signed the lease. | Ask my lawyer.',
    ],
    ['two denials', 'The gate was not locked.', 'Nobody locked the gate.'],
    ["a denial of one's own action", 'I did not sign the lease.', 'I signed the lease.'],
    ['a denial of another action', 'She never signed the lease.', 'She photocopied the lease.'],
    ['a denial about another thing', 'She never signed the lease.', 'She signed the postcard.'],
    [
      'a denial about another day',
      'She did not visit the site on Monday.',
      'She visited the site on Friday.',
    ],
    ['figures for different years', 'Sales rose 10% in 2022.', 'Sales rose 25% in 2023.'],
    ['two counts in one sentence', 'We took six adults and forty children.', 'We took six adults.'],
    ['a denial and a refusal', 'I never signed the lease.', 'She refused to sign the lease.'],
    ['a denial and an antonym', "The door wasn't open.", 'The door was closed.'],
    ['a lack of memory', "I don't remember signing the lease.", 'She signed the lease.'],
  ])('accepts %s', (_, first, second) => {
    expect(compareInterviews(first, second)).toEqual([]);
  });

  test("accepts today's value in recordings of different days", () => {
    const claims = findContradictions([
      createAnalysisDocument([['Ana', 'Your weight today is 80 kilos.']], {
        recordedAt: '2026-01-05T09:00:00Z',
      }),
      createAnalysisDocument([['Ana', 'Your weight today is 70 kilos.']], {
        recordedAt: '2026-06-05T09:00:00Z',
      }),
    ]);

    expect(claims).toEqual([]);
  });

  test('does not compare statements within one file', () => {
    expect(compareInterviews('The fine was $200. | The fine was $900.', 'Good morning.')).toEqual(
      []
    );
  });
});

describe('claims', () => {
  function createRecognizedDocument(text: string, lowConfidenceWord: string) {
    const document = createInterview('Ana', text);
    const words = text.split(' ').map(word => ({ text: word, startMs: 0, endMs: 0 }));
    const lowConfidenceWordIdx = [words.findIndex(word => word.text === lowConfidenceWord)];
    return {
      ...document,
      segments: document.segments.map(segment => ({ ...segment, words, lowConfidenceWordIdx })),
    };
  }

  test('quotes the sentence of each statement', () => {
    const documents = [
      createInterview('Ana', 'Good morning. The fine was $200.'),
      createInterview('Ben', 'The fine was $900. I paid it.'),
    ];

    expect(findContradictions(documents)[0]?.references).toEqual([
      { segmentId: documents[0]?.segments[0]?.id, quote: 'The fine was $200.' },
      { segmentId: documents[1]?.segments[0]?.id, quote: 'The fine was $900.' },
    ]);
  });

  test('quotes the subtitle cue that holds the value', () => {
    const [claim] = compareInterviews(
      'We signed the lease | on March 3rd, | as agreed.',
      'We signed the lease on May 9th.'
    );

    expect(claim?.references[0]?.quote).toBe('on March 3rd,');
  });

  test('quotes only the relevant part of a very long cue without punctuation', () => {
    const [claim] = compareInterviews(
      `${'and so on '.repeat(400)}the fine was two hundred dollars`,
      'the fine was nine hundred dollars'
    );

    expect(claim?.references[0]?.quote).toBe('the fine was two hundred dollars');
  });

  test('reports a repeated value once', () => {
    expect(
      findKinds(
        'The fine was $200. | Q: Again? | The fine was two hundred dollars.',
        'The fine was $900.'
      )
    ).toEqual(['amount']);
  });

  test('names the files when both statements have one speaker', () => {
    const [claim] = findContradictions([
      createAnalysisDocument([['Ana', 'I never signed the lease.']], { title: 'Deposition' }),
      createAnalysisDocument([['Ana', 'I signed the lease.']], { title: 'Call' }),
    ]);

    expect(claim?.text).toBe('Ana (Deposition) denies what Ana (Call) says.');
  });

  test.each([
    ['fifteen', true],
    ['deposit', false],
  ])('with low confidence in "%s", sets hasLowConfidence to %s', (word, expected) => {
    const [claim] = findContradictions([
      createRecognizedDocument('Let me check. The deposit was fifteen dollars.', word),
      createInterview('Ben', 'The deposit was fifty dollars.'),
    ]);

    expect(claim?.contradiction?.hasLowConfidence).toBe(expected);
  });

  test('lists the conflict with the most shared words first', () => {
    const kinds = findKinds(
      'The deposit was $200. | Q: What else? | The warehouse sprinkler inspection was on March 3rd.',
      'The deposit was $900. | Q: What else? | The warehouse sprinkler inspection was on May 9th.'
    );

    expect(kinds).toEqual(['date', 'amount']);
  });

  test('always cites an exact substring of a segment in each of two files', () => {
    const phrase = fc.constantFrom(
      'we paid the rent',
      'we never paid the rent',
      'on March third',
      'in June',
      '$5',
      'nine dollars',
      'No.',
      '.',
      '?',
      '|',
      '😀',
      '\n',
      'İ'
    );
    const script = fc
      .array(phrase, { minLength: 1, maxLength: 8 })
      .map(phrases => phrases.join(' '));

    fc.assert(
      fc.property(script, script, (first, second) => {
        const documents = [createInterview('Ana', first), createInterview('Ben', second)];
        for (const { references } of findContradictions(documents)) {
          const fileIndexes = references.map(({ segmentId, quote }) =>
            documents.findIndex(({ segments }) =>
              segments.some(({ id, text }) => id === segmentId && text.includes(quote))
            )
          );
          expect(fileIndexes.sort()).toEqual([0, 1]);
        }
      }),
      { seed: 1, numRuns: 200 }
    );
  });
});
