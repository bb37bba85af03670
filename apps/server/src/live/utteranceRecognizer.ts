import { concatenateSamples } from '../adapters/speech/recognitionStream';
import type { RecognitionStream, RecognizedWord } from '../adapters/speech/speechRecognizer';
import { buildSegments } from '../transcription/buildSegments';
import { createSpeakerTracker } from '../transcription/speakers';
import type { NewSegment } from '../transcripts/replaceTranscript';
import type { UtterancePart } from './utteranceDetector';

function buildUtteranceSegments(
  words: RecognizedWord[],
  offsetMs: number,
  speaker: string
): NewSegment[] {
  const attributedWords = words.map(word => ({
    ...word,
    speaker,
    startMs: offsetMs + word.startMs,
    endMs: offsetMs + word.endMs,
  }));
  // `buildSegments` numbers the speakers of each call from 1.
  return buildSegments([attributedWords]).map(segment => ({ ...segment, speaker }));
}

/** Returns a function that gives the segments of a part's utterance so far. The last part settles their speaker. */
export function createUtteranceRecognizer(
  stream: RecognitionStream
): (part: UtterancePart) => Promise<NewSegment[]> {
  const speakerTracker = createSpeakerTracker();
  let utteranceSamples: Int16Array[] = [];
  let speakerIndex = 0;

  return async ({ utteranceStartMs, blocks, isLast }) => {
    const samples = concatenateSamples(blocks.map(block => block.samples));
    utteranceSamples.push(samples);
    const words = await (isLast
      ? stream.finishUtterance(samples)
      : stream.continueUtterance(samples));
    // A noise without words must not become a speaker.
    if (isLast && words.length > 0)
      speakerIndex = speakerTracker.identifySpeaker(concatenateSamples(utteranceSamples));
    if (isLast) utteranceSamples = [];
    return buildUtteranceSegments(words, utteranceStartMs, `Speaker ${speakerIndex + 1}`);
  };
}
