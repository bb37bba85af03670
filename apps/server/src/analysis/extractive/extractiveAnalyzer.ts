import { getPrimaryLanguage } from '@quotepin/core';

import type {
  AnalysisDocument,
  AnalysisTask,
  ClaimSection,
  TranscriptAnalyzer,
} from '../../adapters/analyzer/transcriptAnalyzer';

import { findContradictions } from './contradictions/findContradictions';
import { answerQuestion } from './question/answerQuestion';
import { unloadTokenizer } from './text/tokenizer';

/** Creates the analyzer that needs no language model: every claim is a speaker's own sentence. */
export function createExtractiveAnalyzer(): TranscriptAnalyzer {
  return {
    name: 'extractive',
    contradictionKinds: ['date', 'time', 'amount', 'count', 'duration', 'denial'],
    supportsLanguage: languageTag => getPrimaryLanguage(languageTag) === 'en',
    async analyzeDocuments(task, documents, signal) {
      signal.throwIfAborted();
      try {
        return runTask(task, documents);
      } finally {
        unloadTokenizer();
      }
    },
  };
}

function runTask(task: AnalysisTask, documents: AnalysisDocument[]): ClaimSection[] {
  switch (task.mode) {
    case 'question':
      return [{ heading: null, claims: answerQuestion(task.prompt, documents) }];
    case 'contradictions':
      return [{ heading: null, claims: findContradictions(documents) }];
    default:
      return [];
  }
}
