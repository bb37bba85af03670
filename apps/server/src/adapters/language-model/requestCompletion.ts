import { retry } from 'es-toolkit';
import { z } from 'zod';

import { LoggableError } from '../../logger';
import {
  parseJson,
  postServiceRequest,
  type Service,
  type ServiceResponse,
  ServiceUnavailableError,
} from '../serviceRequest';

/** One for each attempt. At temperature 0 a retry would repeat the same faulty output. */
const ATTEMPT_TEMPERATURES = [0, 0.3, 0.6];
const FIRST_RETRY_DELAY_MS = 1000;

/** llama.cpp's error names the "context size", vLLM's the "context length" or "model length". */
const CONTEXT_OVERFLOW_PATTERN = /context[ _](size|length|window)|maximum model length/i;

const MAX_CHARACTERS_PER_TOKEN = 6;
const MIN_TRUNCATED_PROMPT_TOKENS = 1024;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema]),
  usage: z.object({ prompt_tokens: z.number() }).nullish(),
});

export interface LanguageModelServer extends Service {
  model: string;
  maxInputTokens: number;
  maxOutputTokens: number;
}

interface CompletionRequest<Output> {
  systemMessage: string;
  userMessage: string;
  outputSchema: z.ZodType<Output>;
}

/** The input or the output exceeded the model's context. A smaller input can succeed. */
export class ContextOverflowError extends LoggableError {}
class TruncatedOutputError extends ContextOverflowError {}
class MalformedOutputError extends LoggableError {}

function isRetryable(error: unknown): boolean {
  return (
    error instanceof ServiceUnavailableError ||
    error instanceof TruncatedOutputError ||
    error instanceof MalformedOutputError
  );
}

function createBody(
  server: LanguageModelServer,
  request: CompletionRequest<unknown>,
  temperature: number | undefined
): Blob {
  const body = {
    model: server.model,
    store: false,
    temperature,
    max_tokens: server.maxOutputTokens,
    messages: [
      { role: 'system', content: request.systemMessage },
      { role: 'user', content: request.userMessage },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'analysis', strict: true, schema: z.toJSONSchema(request.outputSchema) },
    },
  };
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

function createStatusError({ status, text }: ServiceResponse): LoggableError {
  const message = `The language model returned HTTP status ${status}`;
  if (status === 413 || CONTEXT_OVERFLOW_PATTERN.test(text)) {
    return new ContextOverflowError(`${message}: the input exceeds its context`);
  }
  if (status === 408 || status === 429 || status >= 500)
    return new ServiceUnavailableError(message);
  return new LoggableError(message);
}

/** Ollama truncates an oversized prompt without an error. Only its token count shows that. */
function isPromptTruncated(userMessage: string, promptTokenCount: number): boolean {
  return (
    promptTokenCount >= MIN_TRUNCATED_PROMPT_TOKENS &&
    promptTokenCount * MAX_CHARACTERS_PER_TOKEN < userMessage.length
  );
}

function parseOutput<Output>(request: CompletionRequest<Output>, responseText: string): Output {
  const completion = parseJson(completionSchema, responseText);
  if (!completion) throw new MalformedOutputError('The language model returned no completion');
  if (isPromptTruncated(request.userMessage, completion.usage?.prompt_tokens ?? 0)) {
    throw new ContextOverflowError('The language model truncated its input');
  }
  const [choice] = completion.choices;
  if (choice.finish_reason === 'length') {
    throw new TruncatedOutputError('The output of the language model reached its token limit');
  }
  const output = parseJson(request.outputSchema, choice.message.content ?? '');
  if (output === undefined) {
    throw new MalformedOutputError('The output of the language model does not match the schema');
  }
  return output;
}

/** Requests one chat completion that matches `outputSchema`, and retries transient failures. */
export function requestCompletion<Output>(
  server: LanguageModelServer,
  request: CompletionRequest<Output>,
  signal: AbortSignal
): Promise<Output> {
  const temperatures = [...ATTEMPT_TEMPERATURES];
  return retry(
    async () => {
      const body = createBody(server, request, temperatures.shift());
      const response = await postServiceRequest(server, body, signal);
      if (response.status !== 200) throw createStatusError(response);
      return parseOutput(request, response.text);
    },
    {
      retries: ATTEMPT_TEMPERATURES.length - 1,
      delay: attemptIndex => FIRST_RETRY_DELAY_MS * 2 ** attemptIndex,
      shouldRetry: isRetryable,
      signal,
    }
  );
}
