import { onTestFinished } from 'vitest';

import type {
  AnalysisDocument,
  AnalysisTask,
} from '../../apps/server/src/adapters/analyzer/transcriptAnalyzer';
import { languageModelSettingsSchema } from '../../apps/server/src/adapters/language-model/settings';
import { createTranscriptAnalyzer } from '../../apps/server/src/analysis/createTranscriptAnalyzer';
import { startScriptedServer } from './scriptedServer';

interface ModelSegment {
  label: string;
  speaker: string;
  text: string;
}

/** The user message of one request, with the segments of all its files. */
interface ModelInput {
  instruction: string;
  question?: string;
  purpose?: string;
  segments: ModelSegment[];
}

/** Returns the claims that the model outputs, or a whole HTTP response. */
type ModelScript = (
  input: ModelInput,
  requestIndex: number
) => object[] | Response | Promise<Response>;

export function createCompletionResponse(content: string, finishReason = 'stop', usage?: object) {
  const message = { role: 'assistant', content };
  return Response.json({ choices: [{ index: 0, message, finish_reason: finishReason }], usage });
}

/** Returns the model's reference to the whole of `segment`. */
export function citeSegment({ label, text }: ModelSegment) {
  return { label, quote: text };
}

export function createFillerTurns(turnCount: number): [speaker: string, text: string][] {
  return Array(turnCount).fill(['Clerk', 'The parties discussed the schedule for the afternoon.']);
}

/** Starts a chat completions server for the current test, and an analyzer that calls it. */
export async function startScriptedLanguageModel(runScript: ModelScript, environment = {}) {
  const inputs: ModelInput[] = [];
  const server = await startScriptedServer(async (request, requestIndex) => {
    const { messages } = await request.json();
    const { files, ...query } = JSON.parse(messages.at(-1).content);
    const input = { ...query, segments: files.flatMap(file => file.segments) };
    inputs.push(input);
    const output = await runScript(input, requestIndex);
    return Array.isArray(output)
      ? createCompletionResponse(JSON.stringify({ claims: output }))
      : output;
  });
  onTestFinished(server.stop);
  const variables = { LLM_SERVER_URL: server.url, LLM_MODEL: 'scripted', ...environment };
  const analyzer = createTranscriptAnalyzer(languageModelSettingsSchema.parse(variables));
  return {
    variables,
    inputs,
    requests: server.requests,
    analyzeDocuments: (
      task: AnalysisTask,
      documents: AnalysisDocument[],
      signal = new AbortController().signal
    ) => analyzer.analyzeDocuments(task, documents, signal),
  };
}
