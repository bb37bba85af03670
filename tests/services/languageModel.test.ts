import { range } from 'es-toolkit';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { languageModelSettingsSchema } from '../../apps/server/src/adapters/language-model/settings';
import { createTranscriptAnalyzer } from '../../apps/server/src/analysis/createTranscriptAnalyzer';
import { createAnalysisDocument } from '../support/createAnalysisDocument';
import { createFillerTurns } from '../support/scriptedLanguageModel';
import { startScriptedServer } from '../support/scriptedServer';
import { startAnalysisServer } from '../support/startAnalysisServer';
import { findFreePorts, startProgram } from '../support/startProgram';

const { LLAMA_SERVER_PATH, LLAMA_MODEL_PATH } = process.env;

/** The test model has one token for each byte, after three special tokens. */
const FIRST_BYTE_TOKEN_ID = 3;

/** Random weights also emit invalid UTF-8, which llama-server answers with status 500. */
const ASCII_ONLY_BIAS = range(128, 256).map(byte => [FIRST_BYTE_TOKEN_ID + byte, false]);

/** The characters to prefer for each shape of output. */
const OUTPUT_PREFERENCES = { noClaims: ']}{', oneClaim: '{]}', endless: '{,' };

/** Makes the model take the first of `characters` that the schema allows at each step. */
function createPreferenceBias(characters) {
  return [...characters].map((character, index) => [
    FIRST_BYTE_TOKEN_ID + character.charCodeAt(0),
    1000 - 100 * index,
  ]);
}

describe.skipIf(!LLAMA_SERVER_PATH || !LLAMA_MODEL_PATH)(
  'llama-server (needs LLAMA_SERVER_PATH and LLAMA_MODEL_PATH)',
  () => {
    let serverUrl;
    beforeAll(async () => {
      const [port] = await findFreePorts(1);
      serverUrl = `http://127.0.0.1:${port}`;
      const options = `--host 127.0.0.1 --port ${port} --threads 1 --parallel 1 --ctx-size 4096 --offline`;
      const program = await startProgram(
        LLAMA_SERVER_PATH,
        ['--model', LLAMA_MODEL_PATH, ...options.split(' ')],
        {
          healthUrl: `${serverUrl}/health`,
        }
      );
      return program.stop;
    });

    /** Forwards requests with a logit bias, which makes the shape of the output repeatable. */
    async function startProxy(preferredCharacters, environment = {}) {
      const statuses = [];
      const logitBias = [...ASCII_ONLY_BIAS, ...createPreferenceBias(preferredCharacters)];
      const proxy = await startScriptedServer(async request => {
        const body = JSON.stringify({ ...(await request.json()), seed: 1, logit_bias: logitBias });
        const response = await fetch(serverUrl + new URL(request.url).pathname, {
          method: 'POST',
          body,
        });
        statuses.push(response.status);
        return new Response(await response.text(), { status: response.status });
      });
      onTestFinished(proxy.stop);
      return {
        statuses,
        variables: { LLM_SERVER_URL: proxy.url, LLM_MODEL: 'random', ...environment },
      };
    }

    function analyzeTurns({ variables }, task, turns) {
      const analyzer = createTranscriptAnalyzer(languageModelSettingsSchema.parse(variables));
      return analyzer.analyzeDocuments(
        task,
        [createAnalysisDocument(turns)],
        new AbortController().signal
      );
    }

    test.for([
      { mode: 'question', prompt: 'When?' },
      { mode: 'summary' },
      { mode: 'quotes' },
      { mode: 'contradictions' },
      { mode: 'template', prompt: 'Digest', sections: [{ heading: 'People', factKind: 'people' }] },
    ])('a request in $mode mode is accepted', async task => {
      const proxy = await startProxy(OUTPUT_PREFERENCES.noClaims);
      await analyzeTurns(proxy, task, createFillerTurns(2));
      expect(proxy.statuses).toEqual([200]);
    });

    test('a context overflow is split', async () => {
      const proxy = await startProxy(OUTPUT_PREFERENCES.noClaims);
      await analyzeTurns(proxy, { mode: 'summary' }, createFillerTurns(40));
      expect(proxy.statuses.join()).toMatch(/^400(,200){2,}$/);
    });

    test('endless output is recognized as truncated', async () => {
      const proxy = await startProxy(OUTPUT_PREFERENCES.endless, { LLM_CONTEXT_TOKENS: '2048' });
      await expect(analyzeTurns(proxy, { mode: 'summary' }, createFillerTurns(1))).rejects.toThrow(
        'reached its token limit'
      );
    });

    test('a nonsense claim yields no citation', async () => {
      const { variables } = await startProxy(OUTPUT_PREFERENCES.oneClaim);
      const { summarizeTurns } = await startAnalysisServer(variables);
      const { analysis, citations } = await summarizeTurns(createFillerTurns(2));
      expect(analysis).toMatchObject({ status: 'done', sections: [{ claims: [{ markers: [] }] }] });
      expect(citations).toEqual([]);
    });
  }
);
