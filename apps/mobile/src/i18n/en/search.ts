export const search = {
  fieldLabel: 'Search transcripts and titles',
  placeholder: 'Words or a “phrase”',
  clear: 'Clear search',
  introTitle: 'Find what was said',
  introMessage:
    'Search every transcript and title. Put words in quotation marks to find an exact phrase.',
  noResults: 'No matches',
  noResultsHint:
    'All the words must be in one passage. Try fewer words, or another spelling of a name.',
  localOnly: 'The server cannot be reached. Searching what is saved on this phone.',
  showMoreHits: 'Show more matches',
};
