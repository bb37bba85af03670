import { contradictionKindSchema, type FactKind } from '@quotepin/contracts';

import { ConfigError } from '../../parseSettings';
import type {
  AnalysisTask,
  Claim,
  ClaimSection,
  TranscriptAnalyzer,
} from '../analyzer/transcriptAnalyzer';
import { FACT_INSTRUCTIONS, QUESTION_INSTRUCTION } from './instructions';
import { createPassages, type Passage } from './passages';
import { requestAllClaims, requestBestClaims } from './requestClaims';
import type { LanguageModelServer } from './requestCompletion';
import { requestContradictions } from './requestContradictions';
import type { LanguageModelSettings } from './settings';

const OUTPUT_CONTEXT_SHARE = 0.25;

/** These select a few claims from the whole input. The other kinds list every match. */
const SELECTIVE_FACT_KINDS: FactKind[] = ['summary', 'topics', 'quotes'];

type SectionDefinition = { heading: string | null; purpose?: string } & (
  { question: string } | { factKind: FactKind }
);

function listSectionDefinitions(
  task: Exclude<AnalysisTask, { mode: 'contradictions' }>
): SectionDefinition[] {
  switch (task.mode) {
    case 'question':
      return [{ heading: null, question: task.prompt }];
    case 'summary':
    case 'quotes':
      return [{ heading: null, factKind: task.mode }];
    case 'template':
      return task.sections.map(section => ({ ...section, purpose: task.prompt }));
  }
}

function requestSectionClaims(
  server: LanguageModelServer,
  definition: SectionDefinition,
  passages: Passage[],
  signal: AbortSignal
): Promise<Claim[]> {
  const { purpose } = definition;
  if ('question' in definition) {
    const query = { purpose, instruction: QUESTION_INSTRUCTION, question: definition.question };
    return requestBestClaims(server, query, passages, signal);
  }
  const query = { purpose, instruction: FACT_INSTRUCTIONS[definition.factKind] };
  return SELECTIVE_FACT_KINDS.includes(definition.factKind)
    ? requestBestClaims(server, query, passages, signal)
    : requestAllClaims(server, query, passages, signal);
}

/** `serverUrl` is the base URL of the API. Without a path, that is `/v1`. */
function getLanguageModelServer(
  serverUrl: string,
  settings: LanguageModelSettings
): LanguageModelServer {
  if (!settings.LLM_MODEL)
    throw new ConfigError('LLM_MODEL: must be set when LLM_SERVER_URL is set');
  const url = new URL(serverUrl);
  const basePath = url.pathname.replace(/\/$/, '') || '/v1';
  url.pathname = `${basePath}/chat/completions`;
  const maxOutputTokens = Math.floor(settings.LLM_CONTEXT_TOKENS * OUTPUT_CONTEXT_SHARE);
  return {
    name: 'language model',
    url,
    apiKey: settings.LLM_API_KEY,
    timeoutSec: settings.LLM_TIMEOUT_SEC,
    model: settings.LLM_MODEL,
    maxInputTokens: settings.LLM_CONTEXT_TOKENS - maxOutputTokens,
    maxOutputTokens,
  };
}

/** Creates the analyzer for a self-hosted server with OpenAI's chat completions route. */
export function createLanguageModelAnalyzer(
  serverUrl: string,
  settings: LanguageModelSettings
): TranscriptAnalyzer {
  const server = getLanguageModelServer(serverUrl, settings);
  return {
    name: 'language-model',
    contradictionKinds: contradictionKindSchema.options,
    supportsLanguage: () => true,
    async analyzeDocuments(task, documents, signal) {
      const passages = createPassages(documents);
      if (task.mode === 'contradictions') {
        return [{ heading: null, claims: await requestContradictions(server, passages, signal) }];
      }
      const sections: ClaimSection[] = [];
      for (const definition of listSectionDefinitions(task)) {
        const claims = await requestSectionClaims(server, definition, passages, signal);
        sections.push({ heading: definition.heading, claims });
      }
      return sections;
    },
  };
}
