import type { Sentence } from './sentences';
import { isWord, type Token } from './tokenizer';

const CONTENT_PARTS_OF_SPEECH = new Set(['NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV', 'NUM', 'X']);

/** The fillers and discourse markers of speech, which wink-nlp's list for written text lacks. */
const SPOKEN_STOP_WORDS = new Set(
  `um uh uhm er erm hmm mm mmm mm-hmm uh-huh huh ah oh yeah yep yes nope okay ok kay alright
  gonna wanna gotta kinda dunno basically actually maybe like sort kind thing stuff lot bit
  thank thanks sorry hello hi bye sir ma'am mr. mrs. ms. dr. mr mrs ms dr be have do`.split(/\s+/)
);

export function isContentWord(token: Token): boolean {
  return (
    // wink-nlp's stop words include verbs and nouns that matter here: `call`, `move`, `name`.
    (!token.isStopWord || token.partOfSpeech === 'VERB' || isNoun(token)) &&
    CONTENT_PARTS_OF_SPEECH.has(token.partOfSpeech) &&
    !SPOKEN_STOP_WORDS.has(token.lemma) &&
    (token.text.length > 1 || token.partOfSpeech === 'NUM') &&
    isWord(token)
  );
}

export function getContentWords(sentences: Sentence[]): Token[] {
  return sentences.flatMap(sentence => sentence.tokens.filter(isContentWord));
}

export function getContentStems(sentences: Sentence[]): Set<string> {
  return new Set(getContentWords(sentences).map(token => token.stem));
}

export function isNoun({ partOfSpeech }: Pick<Token, 'partOfSpeech'>): boolean {
  return partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';
}
