import type { Token } from './tokenizer';

const LEAD_IN = '(?:(?:and|so|but|now|well|okay|ok|all right|alright|then|um|uh|please|just) )*';
const QUESTION_WORD = '(?:who|whom|whose|what|which|when|where|why|how)';
const AUXILIARY = "(?:do|does|did|is|'s|are|was|were|have|has|had|can|could|will|would|should)";
const SUBJECT = '(?:i|you|he|she|it|we|they|there|that|this|the|your|any\\w*|mr|mrs|ms)';

const QUESTION_WORD_PATTERN = new RegExp(`\\b${QUESTION_WORD}\\b`);
const REQUEST_PATTERN = new RegExp(
  `^${LEAD_IN}(?:tell (?:me|us)|(?:walk|talk|take) (?:me|us) through|describe|explain|state your)\\b`
);

const WORD_ORDER_PATTERNS = [
  new RegExp(`^${LEAD_IN}(?:\\w+ )?${QUESTION_WORD} (?!(?:i|you|he|she|it|we|they|the|a)\\b)`),
  new RegExp(`^${LEAD_IN}${AUXILIARY} (?:not )?${SUBJECT}\\b`),
  new RegExp(`\\b(?:when|where|why|how) ${AUXILIARY} ${SUBJECT}\\b`),
  /\bis that (?:right|correct)$|^and (?:the|your) \w+(?: \w+)?$/,
  /\b(?:do|did|are|were|have|can|could|would) you\b/,
];
/** Leaves out `do` and `have`, which also open an imperative: `have a seat`. */
const OPENING_AUXILIARY_PATTERN = new RegExp(`^${LEAD_IN}(?!do |have )${AUXILIARY}(?= )`);
/** A noun phrase and the start of a predicate, which the fragment `was a van in the yard` lacks. */
const NOUN_SUBJECT_PATTERN =
  /^(?:(?:DET|PRON|ADJ|NUM) )*(?:(?:NOUN|PROPN) )+(?:VERB|AUX|ADJ|ADV|DET)/;

/**
 * Detects a question, or a request such as "Tell me what happened". In a sentence without final
 * punctuation, only the word order of `normalText` marks a question.
 */
export function detectQuestion(text: string, normalText: string, tokens: Token[]): boolean {
  if (/\?[!"'”’)]*$/.test(text) || REQUEST_PATTERN.test(normalText)) return true;
  if (/[.!,;]/.test(text)) return false;
  return (
    WORD_ORDER_PATTERNS.some(pattern => pattern.test(normalText)) ||
    hasInvertedNounSubject(normalText, tokens)
  );
}

export function findQuestionWord(normalText: string): string | undefined {
  return QUESTION_WORD_PATTERN.exec(normalText)?.[0];
}

/** Detects `did maria sign the lease` and `was his van insured`. */
function hasInvertedNounSubject(normalText: string, tokens: Token[]): boolean {
  const opening = OPENING_AUXILIARY_PATTERN.exec(normalText)?.[0];
  if (!opening) return false;
  const followingTokens = tokens.slice(opening.split(' ').length);
  return NOUN_SUBJECT_PATTERN.test(followingTokens.map(token => token.partOfSpeech).join(' '));
}
