export * from './matchSearchQuery';
export * from './parseSearchQuery';
export * from './searchResults';
export * from './tokenizeText';
