import { z } from 'zod';

import { LoggableError } from '../../../logger';
import { parseJson, postServiceRequest, type Service } from '../../serviceRequest';
import type { RecognitionOptions } from '../speechRecognizer';
import { encodeWav } from './encodeWav';
import { getWhisperLanguageCode } from './languages';

/** By default whisper.cpp cuts a segment after 60 characters, even inside a character. */
const MAX_SEGMENT_LENGTH = 10_000;

/** A sub-word token from whisper.cpp, or a whole word from another server. Times are seconds. */
const tokenSchema = z.object({
  word: z.string(),
  start: z.number().nullish(),
  end: z.number().nullish(),
  probability: z.number().nullish(),
  speaker: z.string().nullish(),
});
export type WhisperToken = z.infer<typeof tokenSchema>;

const segmentSchema = z.object({
  text: z.string(),
  start: z.number(),
  end: z.number(),
  avg_logprob: z.number().nullish(),
  speaker: z.string().nullish(),
  words: z.array(tokenSchema).nullish(),
});
export type WhisperSegment = z.infer<typeof segmentSchema>;

const transcriptionSchema = z.object({
  text: z.string(),
  segments: z.array(segmentSchema).nullish(),
  words: z.array(tokenSchema).nullish(),
});
export type WhisperTranscription = z.infer<typeof transcriptionSchema>;

export interface WhisperServer extends Service {
  model: string;
}

function createForm(model: string, samples: Int16Array, options: RecognitionOptions): FormData {
  const form = new FormData();
  form.append('file', new File([encodeWav(samples)], 'chunk.wav', { type: 'audio/wav' }));
  form.append('model', model);
  form.append('language', getWhisperLanguageCode(options.language));
  // Sent even when empty: after a failed request, whisper.cpp 1.8 keeps that request's prompt.
  form.append('prompt', options.vocabulary.join(', '));
  form.append('response_format', 'verbose_json');
  form.append('timestamp_granularities[]', 'segment');
  form.append('timestamp_granularities[]', 'word');
  // Only whisper.cpp reads the remaining fields.
  form.append('token_timestamps', 'true');
  form.append('max_len', String(MAX_SEGMENT_LENGTH));
  form.append('no_language_probabilities', 'true');
  return form;
}

/** Sends one request, without a retry. */
export async function requestTranscription(
  server: WhisperServer,
  samples: Int16Array,
  options: RecognitionOptions
): Promise<WhisperTranscription> {
  const form = createForm(server.model, samples, options);
  const { status, text } = await postServiceRequest(server, form, options.signal);
  if (status !== 200) throw new LoggableError(`The ${server.name} returned HTTP status ${status}`);
  // whisper.cpp 1.8 reports undecodable audio as {"error": …} under status 200.
  const transcription = parseJson(transcriptionSchema, text);
  if (!transcription) {
    throw new LoggableError(`The ${server.name} returned HTTP status 200 without a transcription`);
  }
  return transcription;
}
