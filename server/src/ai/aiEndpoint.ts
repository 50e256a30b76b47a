import {AI_TIMEOUT_MS} from '@tallygoose/core/protocol';
import type {Config} from '../config';
import {fetchText} from '../http/fetchText';
import type {CompletionRequest} from './buildCompletionRequest';

/** An OpenAI-compatible chat completions endpoint. */
export interface AiEndpoint {
  /** Resolves with the response's body. */
  requestCompletion(request: CompletionRequest): Promise<string>;
}

export function createAiEndpoint(
  {AI_COMPLETIONS_URL, AI_MODEL, AI_API_KEY}: Config,
  timeoutMs = AI_TIMEOUT_MS,
): AiEndpoint | undefined {
  if (!AI_COMPLETIONS_URL) {
    return undefined;
  }
  return {
    requestCompletion: request =>
      fetchText(AI_COMPLETIONS_URL, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(AI_API_KEY && {Authorization: `Bearer ${AI_API_KEY}`}),
        },
        body: JSON.stringify({model: AI_MODEL, ...request}),
        // The user's content goes to the configured host only.
        redirect: 'error',
        timeoutMs,
      }),
  };
}
