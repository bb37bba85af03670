/** Three fictional interviews about one dispute. The first two disagree on a date and an amount. */
export interface SampleInterview {
  /** The base name of its `.opus` and `.vtt` files. */
  name: string;
  title: string;
  witness: string;
  /** A flite voice. */
  witnessVoice: string;
  exchanges: [question: string, answer: string][];
}

export const SAMPLE_TAG = 'Bakery roof';
export const INTERVIEWER = { name: 'Counsel', voice: 'rms' };

export const SAMPLE_INTERVIEWS: SampleInterview[] = [
  {
    name: 'bakery-owner',
    title: 'Interview with the bakery owner',
    witness: 'Owner',
    witnessVoice: 'slt',
    exchanges: [
      [
        'Please tell me about your business.',
        'I have run the bakery on Canal Street for eleven years, and we employ nine people.',
      ],
      [
        'When was the contract signed?',
        'We signed the contract on March 3rd, at my counter, before the shop opened.',
      ],
      ['How much was the deposit?', 'I paid a deposit of $12,000 by bank transfer.'],
      [
        'Did anyone warn you about the old drain?',
        'Nobody warned me about the drain. I would have replaced it the same day if I had known.',
      ],
      [
        'What happened on the night of the storm?',
        'Water came through the ceiling above the ovens. We lost two ovens and all of our flour, and the shop was closed for three weeks.',
      ],
      [
        'What will you do next?',
        'I will send you the bank statement and the photographs by Friday.',
      ],
    ],
  },
  {
    name: 'roofing-contractor',
    title: 'Interview with the roofing contractor',
    witness: 'Contractor',
    witnessVoice: 'awb',
    exchanges: [
      [
        'What were you hired to do?',
        'We were hired to replace the flat roof over the kitchen of the bakery.',
      ],
      ['When was the contract signed?', 'The contract was signed on March 17th, in my office.'],
      ['How much was the deposit?', 'She paid a deposit of $8,000.'],
      [
        'Did you warn the owner about the drain?',
        'Yes, I warned her about the drain on the first day. It was cracked, and it was too small for that roof.',
      ],
      ['How long did the work take?', 'The work took ten days, with a crew of four.'],
      [
        'Why do you think the roof leaked?',
        'In my opinion the new roof did its job, and the water came in because the old drain was blocked.',
      ],
    ],
  },
  {
    name: 'building-inspector',
    title: 'Interview with the building inspector',
    witness: 'Inspector',
    witnessVoice: 'kal16',
    exchanges: [
      [
        'When did you inspect the building?',
        'I inspected the building on May 9th, two days after the storm.',
      ],
      [
        'What did you find on the roof?',
        'I found an open seam in the membrane, directly above the ovens. The seam had never been sealed.',
      ],
      [
        'Was the drain a cause of the leak?',
        'The drain was old, but a properly sealed roof would have held that water all night.',
      ],
      [
        'How long was the shop closed?',
        'The shop was closed for three weeks, until the wiring was safe.',
      ],
      [
        'What did you recommend?',
        'We decided that the whole membrane must be replaced. My written report lists every defect.',
      ],
    ],
  },
];
