import type {
  Claim,
  TranscriptAnalyzer,
} from '../../../apps/server/src/adapters/analyzer/transcriptAnalyzer';

/** Returns one claim with a valid reference and one with an invalid reference, for every task. */
export function createCannedAnalyzer(): TranscriptAnalyzer {
  return {
    name: 'canned',
    contradictionKinds: [],
    supportsLanguage: () => true,
    async analyzeDocuments(_task, documents) {
      const segment = documents[0]?.segments[0];
      if (!segment) return [];
      const claims: Claim[] = [
        {
          text: `${segment.speaker} opens the conversation.`,
          references: [{ segmentId: segment.id, quote: segment.text }],
        },
        {
          text: `${segment.speaker} promises a refund.`,
          references: [{ segmentId: segment.id, quote: 'This sentence is in no transcript.' }],
        },
      ];
      return [{ heading: null, claims }];
    },
  };
}
