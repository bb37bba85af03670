export const analysis = {
  ask: 'Ask',
  askQuestion: 'Ask a question',
  newAnalysis: 'New analysis',
  offline: 'Offline. It runs when you reconnect.',
  mode: {
    question: 'Question',
    summary: 'Summary',
    quotes: 'Key quotes',
    contradictions: 'Contradictions',
    template: 'Template',
  },
  modeDescription: {
    summary: 'The main points, topic by topic.',
    quotes: 'The sentences most worth quoting.',
    contradictions:
      'Statements about the same event that differ in date, time, amount, count or duration, or that deny each other.',
  },
  question: 'Your question',
  questionPlaceholder: 'When was the contract signed?',
  template: 'Template to run',
  scope: 'Files',
  selectFiles: 'Select files',
  filterFiles: 'Filter by title or tag',
  showMoreFiles: 'Show more',
  noFiles: 'Record or import a conversation first.',
  noMatchingFiles: 'No file has this title or tag.',
  counting: 'Counting…',
  scopeSize_zero: 'Select up to 20 files.',
  scopeSize_one: '1 file · {{characterCount, number}} characters',
  scopeSize_other: '{{count}} files · {{characterCount, number}} of {{limit, number}} characters',
  topic: 'Narrow by topic (optional)',
  topicPlaceholder: 'contract, deposit',
  topicHint: 'Only passages with these words are analysed. Separate topics with commas.',
  run: 'Run',
  runAgain: 'Run again',

  title: 'Analysis',
  status: { queued: 'Queued', pending: 'Pending', refused: 'Not run', failed: 'Failed' },
  statusDetail: {
    queued:
      'This runs as soon as you are online and its files are transcribed. The result will be in History.',
    pending: 'Reading the transcripts. You can leave this screen: the result will be in History.',
    failed: 'The analysis could not be finished. It did not use one of your runs.',
  },
  refused: 'The analysis was not run.',
  noSupport: 'No supporting passage found',
  noSupportAdvice: 'Try other words, or include more files.',
  noConflictAdvice:
    'No conflict of the checked kinds was found. That does not show that the speakers agree.',
  sources: 'Sources',
  quotedText: '“{{text}}”',
  citationLabel: 'Citation {{marker}}: {{label}}, {{time}}',
  passageChanged: 'Passage has changed',
  passageChangedDetail: 'This passage has changed in the transcript since the analysis.',
  possibleConflict: 'Possible conflict · {{kind}}',
  contradictionKind: {
    date: 'Date',
    time: 'Time',
    amount: 'Amount',
    count: 'Count',
    duration: 'Duration',
    denial: 'Denial',
    other: 'Other',
  },
  lowConfidence: 'The words that differ may have been misheard. Listen to both passages.',
  coveredAll: 'Covered all of {{titles}}.',
  coveredTopic_one:
    'Covered {{segmentCount, number}} of {{count, number}} passage, on “{{topic}}”, in {{titles}}.',
  coveredTopic_other:
    'Covered {{segmentCount, number}} of {{count, number}} passages, on “{{topic}}”, in {{titles}}.',
  checkedKinds: 'Checked for: {{kinds}}.',
  purgedSource: 'A file was deleted since, and what came from it was removed.',
  analyzer: {
    extractive: 'Made by the built-in analyzer, which selects the speakers’ own sentences.',
    'language-model':
      'Made by your server’s language model. Each quote was checked against the transcript.',
  },
  otherAnalyzer: 'Made by the {{analyzer}} analyzer.',
  export: 'Export this result',
  delete: 'Delete this result',
  deleteTitle: 'Delete this result?',
  deleteMessage: 'It will be removed from History on all your devices. Your recordings stay.',
  missingTitle: 'This result is not here',
  missingMessage: 'It was deleted, or a recording that it needed was.',

  emptyTitle: 'No analyses yet',
  emptyMessage: 'Ask about one recording or twenty. Every answer links to the moment it was said.',
  cardSummary_one: '{{date}} · {{count}} file',
  cardSummary_other: '{{date}} · {{count}} files',
};

export const analysisErrors = {
  too_few_files: 'Select at least 2 files',
  too_many_files: 'Select at most 20 files',
  scope_too_large:
    'These files hold more than 200,000 characters. Select fewer, or narrow by topic.',
  unmatched_topic: 'No passage in these files matches the topic.',
  unsupported_analysis_language:
    'The built-in analyzer reads English only, so it cannot analyse a file in another language. Your server’s operator can add a language model that does.',
};
