import type { Template } from '@quotepin/contracts';

const TEMPLATE_CONTENTS: Omit<Template, 'builtIn' | 'changeSequence'>[] = [
  {
    id: 'deposition-digest',
    field: 'Legal',
    name: 'Deposition digest',
    description: 'The testimony at a glance, with denials and gaps in recall.',
    prompt:
      'Digest this testimony for a litigator. Report what the witness said, and draw no legal conclusion.',
    sections: [
      { heading: 'Key testimony', factKind: 'quotes' },
      { heading: 'Dates and events', factKind: 'chronology' },
      { heading: 'Exhibits and documents', factKind: 'documents' },
      { heading: 'Denials', factKind: 'denials' },
      { heading: 'Does not know or recall', factKind: 'uncertainties' },
    ],
  },
  {
    id: 'chronology',
    field: 'Legal',
    name: 'Chronology',
    description: 'Every dated event in order, with the people and papers behind it.',
    prompt: 'Build a case chronology. Give each date as the speaker gave it.',
    sections: [
      { heading: 'Timeline', factKind: 'chronology' },
      { heading: 'People mentioned', factKind: 'people' },
      { heading: 'Documents mentioned', factKind: 'documents' },
    ],
  },
  {
    id: 'client-intake',
    field: 'Legal',
    name: 'Client intake memo',
    description: 'What went wrong, what it cost and what happens next.',
    prompt: 'Write the facts section of an intake memo from this client conversation.',
    sections: [
      { heading: 'Problems raised', factKind: 'problems' },
      { heading: 'Key dates', factKind: 'chronology' },
      { heading: 'Amounts and figures', factKind: 'figures' },
      { heading: 'Documents to collect', factKind: 'documents' },
      { heading: 'Next steps', factKind: 'actionItems' },
    ],
  },
  {
    id: 'fact-check',
    field: 'Journalism',
    name: 'Claims to fact-check',
    description: 'Statements that a record or a second source could confirm.',
    prompt:
      'List what a fact-checker must verify before publication. Do not judge whether it is true.',
    sections: [
      { heading: 'Claims to verify', factKind: 'checkableClaims' },
      { heading: 'Names to confirm', factKind: 'people' },
      { heading: 'Records to request', factKind: 'documents' },
      { heading: 'Where the source was unsure', factKind: 'uncertainties' },
    ],
  },
  {
    id: 'story-brief',
    field: 'Journalism',
    name: 'Story brief',
    description: 'The main points, best quotes and numbers for a first draft.',
    prompt: 'Brief a reporter who is about to write from this interview.',
    sections: [
      { heading: 'Main points', factKind: 'summary' },
      { heading: 'Quotes', factKind: 'quotes' },
      { heading: 'By the numbers', factKind: 'figures' },
    ],
  },
  {
    id: 'press-conference',
    field: 'Journalism',
    name: 'Press conference',
    description: 'What was decided, promised, denied and asked.',
    prompt: 'Log this press conference or public meeting for a news desk.',
    sections: [
      { heading: 'Decisions announced', factKind: 'decisions' },
      { heading: 'Commitments', factKind: 'actionItems' },
      { heading: 'Denials', factKind: 'denials' },
      { heading: 'Questions asked', factKind: 'questions' },
    ],
  },
  {
    id: 'themes',
    field: 'Research',
    name: 'Themes',
    description: 'Recurring topics, each with evidence, as a start for coding.',
    prompt:
      'Make a first thematic pass over these interviews. Stay close to the participants’ words.',
    sections: [
      { heading: 'Themes', factKind: 'topics' },
      { heading: 'Attitudes and beliefs', factKind: 'opinions' },
      { heading: 'Illustrative quotes', factKind: 'quotes' },
    ],
  },
  {
    id: 'user-interview',
    field: 'Research',
    name: 'User interview',
    description: 'Pain points, opinions and concrete examples.',
    prompt: 'Debrief this user interview for a product team.',
    sections: [
      { heading: 'Pain points', factKind: 'problems' },
      { heading: 'Opinions', factKind: 'opinions' },
      { heading: 'Examples given', factKind: 'examples' },
      { heading: 'Figures', factKind: 'figures' },
    ],
  },
  {
    id: 'field-notes',
    field: 'Research',
    name: 'Field notes',
    description: 'What happened, who took part and what is still open.',
    prompt: 'Turn this recording into structured field notes.',
    sections: [
      { heading: 'Overview', factKind: 'summary' },
      { heading: 'People mentioned', factKind: 'people' },
      { heading: 'Events', factKind: 'chronology' },
      { heading: 'Still uncertain', factKind: 'uncertainties' },
    ],
  },
  {
    id: 'study-notes',
    field: 'Education',
    name: 'Study notes',
    description: 'Main ideas, definitions and examples from a lecture.',
    prompt: 'Write study notes for a student who attended this lecture.',
    sections: [
      { heading: 'Main ideas', factKind: 'summary' },
      { heading: 'Definitions', factKind: 'definitions' },
      { heading: 'Examples', factKind: 'examples' },
      { heading: 'To do', factKind: 'actionItems' },
    ],
  },
  {
    id: 'exam-review',
    field: 'Education',
    name: 'Exam review sheet',
    description: 'The topics, terms, dates and numbers to memorise.',
    prompt: 'Make a review sheet of what could be examined from these lectures.',
    sections: [
      { heading: 'Topics covered', factKind: 'topics' },
      { heading: 'Terms', factKind: 'definitions' },
      { heading: 'Dates', factKind: 'chronology' },
      { heading: 'Numbers', factKind: 'figures' },
    ],
  },
  {
    id: 'seminar-discussion',
    field: 'Education',
    name: 'Seminar discussion',
    description: 'The questions raised and the positions taken.',
    prompt: 'Record the course of this seminar discussion.',
    sections: [
      { heading: 'Questions raised', factKind: 'questions' },
      { heading: 'Positions taken', factKind: 'opinions' },
      { heading: 'Sources mentioned', factKind: 'documents' },
    ],
  },
  {
    id: 'decisions-and-actions',
    field: 'Meetings',
    name: 'Decisions and action items',
    description: 'What was agreed, and who does what.',
    prompt: 'List the outcomes of this meeting, with the owner and deadline where they were said.',
    sections: [
      { heading: 'Decisions', factKind: 'decisions' },
      { heading: 'Action items', factKind: 'actionItems' },
    ],
  },
  {
    id: 'minutes',
    field: 'Meetings',
    name: 'Minutes',
    description: 'A record of the discussion and its outcomes.',
    prompt: 'Write neutral minutes of this meeting.',
    sections: [
      { heading: 'Discussion', factKind: 'summary' },
      { heading: 'Figures reported', factKind: 'figures' },
      { heading: 'Decisions', factKind: 'decisions' },
      { heading: 'Action items', factKind: 'actionItems' },
    ],
  },
  {
    id: 'project-status',
    field: 'Meetings',
    name: 'Project status',
    description: 'Problems, dates, budget and next steps.',
    prompt: 'Write a status report for a sponsor who missed this meeting.',
    sections: [
      { heading: 'Problems and risks', factKind: 'problems' },
      { heading: 'Dates', factKind: 'chronology' },
      { heading: 'Budget', question: 'What is the budget?' },
      { heading: 'Next steps', factKind: 'actionItems' },
    ],
  },
];

/** Analyses store these ids, so an id must not change. */
export const BUILT_IN_TEMPLATES: Template[] = TEMPLATE_CONTENTS.map(content => ({
  ...content,
  builtIn: true,
  changeSequence: 0,
}));
