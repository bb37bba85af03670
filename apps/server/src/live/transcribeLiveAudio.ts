import type { LiveServerMessage, LiveStart } from '@quotepin/contracts';

import type { RecognitionStream } from '../adapters/speech/speechRecognizer';
import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { type AudioBacklog, type AudioBlock, BLOCK_DURATION_MS } from './audioBacklog';
import { appendDraftSegments, chargeLiveAudio } from './liveDraft';
import { createUtteranceDetector, type UtterancePart } from './utteranceDetector';
import { createUtteranceRecognizer } from './utteranceRecognizer';

/** Each charge locks the owner's row and wakes all the owner's devices. */
const CHARGE_INTERVAL_MS = 5000;

interface LiveAudio extends Pick<LiveStart, 'file' | 'startMs'> {
  ownerId: string;
  backlog: AudioBacklog;
  stream: RecognitionStream;
  sendMessage(message: LiveServerMessage): void;
}

/** Recognizes, stores and charges for one socket's audio until it ends. */
export async function transcribeLiveAudio(
  { database, speechRecognizer }: Dependencies,
  { ownerId, file, startMs, backlog, stream, sendMessage }: LiveAudio
): Promise<void> {
  const detector = createUtteranceDetector();
  const recognizePart = createUtteranceRecognizer(stream);
  let positionMs = startMs;
  let chargedPositionMs = startMs;

  async function chargeAudio(): Promise<void> {
    const addedMs = positionMs - chargedPositionMs;
    if (addedMs === 0) return;
    chargedPositionMs = positionMs;
    const hasMinutes = await runOwnerTransaction(database, ownerId, transaction =>
      chargeLiveAudio(transaction, file.id, addedMs)
    );
    if (!hasMinutes)
      throw new ApiError('minutes_exhausted', `The plan's minutes ended at ${positionMs} ms`);
  }

  async function publishParts(parts: UtterancePart[]): Promise<void> {
    for (const part of parts) {
      const segments = await recognizePart(part);
      if (!part.isLast) {
        const text = segments.map(segment => segment.text).join(' ');
        sendMessage({ type: 'partial', text, words: segments.flatMap(segment => segment.words) });
        continue;
      }
      if (segments.length > 0)
        await runOwnerTransaction(database, ownerId, transaction =>
          appendDraftSegments(transaction, file.id, speechRecognizer.engine, segments)
        );
      sendMessage({ type: 'final', segments });
    }
  }

  async function processBlocks(blocks: AudioBlock[]): Promise<void> {
    // A paused recording must not keep its utterance open, which would hold file chunks back.
    if (!blocks[0]) return publishParts(detector.flush());
    const gap = { startMs: positionMs, endMs: blocks[0].startMs };
    positionMs = gap.endMs + blocks.length * BLOCK_DURATION_MS;
    if (gap.endMs > gap.startMs) {
      await publishParts(detector.flush());
      sendMessage({ type: 'skipped', ...gap });
    }
    await publishParts(detector.splitBlocks(blocks));
    if (positionMs - chargedPositionMs >= CHARGE_INTERVAL_MS) await chargeAudio();
  }

  try {
    for (let blocks = await backlog.takeBlocks(); blocks; blocks = await backlog.takeBlocks())
      await processBlocks(blocks);
    await publishParts(detector.flush());
  } finally {
    await chargeAudio();
  }
}
