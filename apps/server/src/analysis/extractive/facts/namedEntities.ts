import { takeWhile } from 'es-toolkit';

import { findSenses } from '../lexicon/wordNet';
import { isPersonNoun, isPlaceNoun, isTimeNoun } from '../lexicon/wordSenses';
import { isContentWord } from '../text/contentWords';
import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokenizer';

const TITLE_PATTERN = /^(?:mr|mrs|ms|dr|mister|doctor|professor)\.?$/;
const CAPITALIZED_PATTERN = /^\p{Lu}.*\p{Ll}/u;
/** The last word of an address or a landmark. WordNet files these as artifacts and objects. */
const PLACE_SUFFIX_PATTERN =
  /^(?:street|road|avenue|boulevard|drive|highway|square|bridge|river|lake|valley|island|airport)$/;

/** Returns the words of `sentence` that name a person or an organization. */
export function findNameTokens({ tokens }: Sentence): Token[] {
  return tokens.filter((token, index) => {
    if (!isContentWord(token)) return false;
    const followsTitle =
      TITLE_PATTERN.test(tokens[index - 1]?.normal ?? '') &&
      tokens[index - 2]?.partOfSpeech !== 'DET';
    if (followsTitle) return true;
    if (!CAPITALIZED_PATTERN.test(token.text) || token.partOfSpeech !== 'PROPN') return false;
    if (isInPlaceName(tokens, index)) return false;
    // Every sentence starts with a capital, and "Exhibit 4" is a label.
    const isAmbiguous = index === 0 || tokens[index + 1]?.partOfSpeech === 'NUM';
    if (isAmbiguous) return findSenses(token.lemma).length === 0 || isPersonNoun(token);
    return !isTimeNoun(token) && !isPlaceNoun(token);
  });
}

/** True for both words of "Canal Street". */
function isInPlaceName(tokens: Token[], index: number): boolean {
  const nameTokens = takeWhile(tokens.slice(index), ({ text }) => CAPITALIZED_PATTERN.test(text));
  return PLACE_SUFFIX_PATTERN.test(nameTokens.at(-1)?.normal ?? '');
}
