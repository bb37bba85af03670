import { findSenses } from '../lexicon/wordNet';
import { isPersonNoun } from '../lexicon/wordSenses';
import { isContentWord } from '../text/contentWords';
import { type Token, tokenizeWords } from '../text/tokenizer';

interface NamedSpeaker {
  speaker: string;
  nameTokens: Token[];
}

/** Finds the speakers that the words of a question name, in full or in part. */
export function findNamedSpeakers(tokens: Token[], speakers: string[]): NamedSpeaker[] {
  const matches = speakers
    .map(speaker => ({ speaker, nameTokens: findNameTokens(tokens, speaker) }))
    .filter(match => match.nameTokens.length > 0);
  // "Ann Lee" names one speaker, even when another speaker is Tom Lee.
  return matches.filter(
    match => !matches.some(other => isProperSubset(match.nameTokens, other.nameTokens))
  );
}

function findNameTokens(tokens: Token[], speaker: string): Token[] {
  const nameWords = tokenizeWords(speaker);
  const startIndex = tokens.findIndex((_, index) =>
    nameWords.every((word, offset) => tokens[index + offset]?.normal === word.normal)
  );
  if (startIndex >= 0) return tokens.slice(startIndex, startIndex + nameWords.length);
  return tokens.filter(
    (token, index) =>
      nameWords.some(word => word.stem === token.stem) && canNamePerson(token, tokens[index + 1])
  );
}

/** "The manager" names the speaker "Project Manager". "The project" and "Mr." name nobody. */
function canNamePerson(token: Token, nextToken: Token | undefined): boolean {
  const isInitial = /^\p{Lu}$/u.test(token.text);
  const isProperName = /^\p{Lu}/u.test(token.text) || findSenses(token.lemma).length === 0;
  const isRole = isPersonNoun(token) && nextToken?.partOfSpeech !== 'NOUN';
  return isInitial || (isContentWord(token) && (isProperName || isRole));
}

function isProperSubset(tokens: Token[], otherTokens: Token[]): boolean {
  return tokens.length < otherTokens.length && tokens.every(token => otherTokens.includes(token));
}
