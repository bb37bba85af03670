import {
  type AnalysisResponse,
  analysisResponseSchema,
  type CreateAnalysisRequest,
} from '@quotepin/contracts';

import type { HttpClient } from './httpClient';

export function postAnalysis(
  api: HttpClient,
  body: CreateAnalysisRequest
): Promise<AnalysisResponse> {
  return api.sendJson({
    method: 'POST',
    path: '/analyses',
    body,
    responseSchema: analysisResponseSchema,
  });
}
