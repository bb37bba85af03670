import { getPrimaryLanguage } from '@quotepin/core';
import { once } from 'es-toolkit';

import type {
  AnalysisDocument,
  AnalysisTask,
  ClaimSection,
  TranscriptAnalyzer,
} from '../../adapters/analyzer/transcriptAnalyzer';
import { addCorrections } from './addCorrections';
import { findContradictions } from './contradictions/findContradictions';
import { createExcerpts } from './excerpts/excerpt';
import { collectFacts } from './facts/collectFacts';
import { answerQuestion, findClosestPassages } from './question/answerQuestion';
import { createPassageIndex, type PassageIndex } from './question/passageIndex';
import { findKeyQuotes } from './summary/findKeyQuotes';
import { summarizeDocuments } from './summary/summarizeDocuments';
import { unloadTokenizer } from './text/tokenizer';
import { splitTurns } from './text/turns';

const CLOSEST_PASSAGES_HEADING = 'Closest passages';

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
  const getTurns = once(() => documents.flatMap(splitTurns));
  const getExcerpts = once(() => createExcerpts(getTurns()));
  const getPassageIndex = once(() => createPassageIndex(getTurns()));

  switch (task.mode) {
    case 'question':
      return [createAnswerSection(task.prompt, getPassageIndex())];
    case 'summary':
      return summarizeDocuments(getExcerpts()).map(({ heading, claims }) => ({
        heading,
        claims: addCorrections(claims, getTurns()),
      }));
    case 'quotes':
      return [{ heading: null, claims: addCorrections(findKeyQuotes(getExcerpts()), getTurns()) }];
    case 'contradictions':
      return [{ heading: null, claims: findContradictions(documents) }];
    case 'template':
      return task.sections.map(section => ({
        heading: section.heading,
        claims:
          'question' in section
            ? answerQuestion(section.question, getPassageIndex())
            : addCorrections(collectFacts(section.factKind, getExcerpts()), getTurns()),
      }));
  }
}

function createAnswerSection(prompt: string, index: PassageIndex): ClaimSection {
  const answers = answerQuestion(prompt, index);
  if (answers.length > 0) return { heading: null, claims: answers };
  const claims = findClosestPassages(prompt, index);
  return { heading: claims.length > 0 ? CLOSEST_PASSAGES_HEADING : null, claims };
}
