import type { Sentence } from '../text/sentences';
import { isWord, joinNormalWords, type Token } from '../text/tokenizer';

export interface Clause {
  tokens: Token[];
  /** The word that negates the clause, such as `not` or `never`. */
  negator: Token | undefined;
  /** The clause is a condition, a possibility or a wish, or follows a condition. */
  isHypothetical: boolean;
}

const CLAUSE_SEPARATORS = new Set(
  ', ; : — but because although though whereas while when so if unless which'.split(' ')
);
const SUBJECT_PRONOUNS = new Set(['i', 'we', 'he', 'she', 'it', 'they']);
const PHRASE_FINAL_TAGS = new Set(['NOUN', 'PROPN', 'NUM', 'INTJ']);
const NEGATORS = new Set('not never no nobody nothing none neither nor cannot'.split(' '));
/** `Not only`, `no more than` and `no wait` negate nothing. */
const NON_NEGATING_SUCCESSORS = new Set(
  'only just more less later wait sorry hang hold'.split(' ')
);
const CONDITION_PATTERN = /\b(?:if|unless|suppose|supposing|imagine|assuming)\b/;
const POSSIBILITY_PATTERN = /\b(?:whether|wish|hope|hoping|would|could|might|should)\b/;
/** These have a conditional form, but only hedge a statement of fact. */
const HEDGING_IDIOM_PATTERN =
  /\b(?:would (?:have to )?(?:say|guess)|could (?:see|hear)|^that would (?:be|have been)|it would have been(?= about| around)|i suppose|if (?:that|memory serves|i (?:remember|recall)))\b/g;

export function splitClauses({ tokens }: Sentence): Clause[] {
  const startIndexes = [...tokens.keys()].filter(
    index => index === 0 || startsClause(tokens, index)
  );
  let isConditional = false;
  return startIndexes.map((startIndex, index) => {
    const clauseTokens = tokens.slice(startIndex, startIndexes[index + 1]).filter(isWord);
    const text = removeFactualModals(clauseTokens);
    isConditional ||= CONDITION_PATTERN.test(text);
    const isHypothetical = isConditional || POSSIBILITY_PATTERN.test(text);
    return { tokens: clauseTokens, negator: clauseTokens.find(isNegator), isHypothetical };
  });
}

function startsClause(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.normal ?? '';
  const previousTag = tokens[index - 1]?.partOfSpeech ?? '';
  const nextTag = tokens[index + 1]?.partOfSpeech ?? '';
  // "and" starts a clause in "six adults and forty children", but not in "a hundred and six".
  if (word === 'and' && nextTag === 'NUM') return previousTag === 'NOUN';
  if (word === 'and') return nextTag === 'PRON' || nextTag === 'DET';
  // Without punctuation, a subject that follows a complete phrase is the only sign of a new clause.
  if (SUBJECT_PRONOUNS.has(word)) return PHRASE_FINAL_TAGS.has(previousTag);
  return CLAUSE_SEPARATORS.has(word);
}

/** Returns the normal text of `tokens`, without the words that only look hypothetical. */
function removeFactualModals(tokens: Token[]): string {
  // The tokenizer expands every "'d" to "would", but before a participle it stands for "had".
  const words = tokens.filter(
    (token, index) => !/^['’]d$/.test(token.text) || !isPastPerfect(tokens, index)
  );
  return joinNormalWords(words).replace(HEDGING_IDIOM_PATTERN, '');
}

function isPastPerfect(tokens: Token[], auxiliaryIndex: number): boolean {
  const verb = tokens
    .slice(auxiliaryIndex + 1)
    .find(token => ['VERB', 'AUX'].includes(token.partOfSpeech));
  return verb !== undefined && verb.lemma !== verb.normal;
}

/** `no` negates only as a determiner: in `no warning`, but not in `no we paid`. */
function isNegator(token: Token, index: number, tokens: Token[]): boolean {
  const nextToken = tokens[index + 1];
  if (NON_NEGATING_SUCCESSORS.has(nextToken?.normal ?? '')) return false;
  if (token.normal !== 'no') return NEGATORS.has(token.normal);
  return (
    nextToken?.normal === 'one' || ['NOUN', 'ADJ', 'VERB'].includes(nextToken?.partOfSpeech ?? '')
  );
}
