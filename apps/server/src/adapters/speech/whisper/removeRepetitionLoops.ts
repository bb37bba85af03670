import type { RecognizedWord } from '../speechRecognizer';

// People repeat themselves too, so a loop must reach both limits.
const MIN_LOOP_REPETITION_COUNT = 4;
const MIN_LOOP_WORD_COUNT = 10;

interface Loop {
  phraseLength: number;
  wordCount: number;
}

/** Returns the loop with the shortest phrase at the start of `texts`. */
function findLeadingLoop(texts: string[]): Loop | undefined {
  const maxPhraseLength = texts.length / MIN_LOOP_REPETITION_COUNT;
  for (let phraseLength = 1; phraseLength <= maxPhraseLength; phraseLength++) {
    let matchLength = phraseLength;
    while (texts[matchLength] === texts[matchLength - phraseLength]) matchLength++;
    const repetitionCount = Math.floor(matchLength / phraseLength);
    // A partial repetition belongs to the loop only where the output ends inside it.
    const wordCount = matchLength === texts.length ? matchLength : repetitionCount * phraseLength;
    if (repetitionCount >= MIN_LOOP_REPETITION_COUNT && wordCount >= MIN_LOOP_WORD_COUNT) {
      return { phraseLength, wordCount };
    }
  }
  return undefined;
}

/** Whisper's decoder can repeat a phrase until its output is full. Keeps the first occurrence. */
export function removeRepetitionLoops(words: RecognizedWord[]): RecognizedWord[] {
  const texts = words.map(word => word.text.toLowerCase().replace(/\p{P}/gu, ''));
  const keptWords: RecognizedWord[] = [];
  let index = 0;
  while (index < words.length) {
    const loop = findLeadingLoop(texts.slice(index));
    keptWords.push(...words.slice(index, index + (loop?.phraseLength ?? 1)));
    index += loop?.wordCount ?? 1;
  }
  return keptWords;
}
