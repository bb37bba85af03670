import {
  type AssignSpeakerRequest,
  type EditSegmentRequest,
  type Segment,
  segmentResponseSchema,
  type TranscriptResponse,
  transcriptResponseSchema,
} from '@quotepin/contracts';
import { z } from 'zod';

import type { HttpClient } from './httpClient';

export async function patchSegment(
  api: HttpClient,
  segmentId: string,
  body: EditSegmentRequest
): Promise<Segment> {
  const { segment } = await api.sendJson({
    method: 'PATCH',
    path: `/segments/${segmentId}`,
    body,
    responseSchema: segmentResponseSchema,
  });
  return segment;
}

export function patchSpeakers(
  api: HttpClient,
  transcriptId: string,
  body: AssignSpeakerRequest
): Promise<void> {
  return api.sendJson({
    method: 'PATCH',
    path: `/transcripts/${transcriptId}/speakers`,
    body,
    responseSchema: z.void(),
  });
}

export function fetchTranscript(
  api: HttpClient,
  transcriptId: string
): Promise<TranscriptResponse> {
  return api.sendJson({
    method: 'GET',
    path: `/transcripts/${transcriptId}`,
    responseSchema: transcriptResponseSchema,
  });
}
