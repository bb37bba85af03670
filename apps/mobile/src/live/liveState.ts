import type { LiveSegment, LiveServerMessage } from '@quotepin/contracts';

import type { AppErrorCode } from '../appError';

/** `disconnected` reconnects by itself; `refused` does not. */
export type LiveConnection =
  | { status: 'off' | 'connecting' | 'streaming' | 'disconnected' }
  | { status: 'refused'; errorCode: AppErrorCode };

/** A `gap` stands for audio that has no live text. */
export type LiveLine = ({ kind: 'segment' } & Omit<LiveSegment, 'words'>) | { kind: 'gap' };

export interface LiveState {
  connection: LiveConnection;
  lines: LiveLine[];
  /** The words of the open utterance, which can still change. */
  partialText: string;
}

export function appendGap(state: LiveState): LiveState {
  const { lines } = state;
  return {
    ...state,
    partialText: '',
    lines: lines.at(-1)?.kind === 'gap' ? lines : [...lines, { kind: 'gap' }],
  };
}

export function applyMessage(state: LiveState, message: LiveServerMessage): LiveState {
  switch (message.type) {
    case 'partial':
      return { ...state, partialText: message.text };
    case 'final': {
      const newLines = message.segments.map(({ speaker, startMs, text }): LiveLine => ({
        kind: 'segment',
        speaker,
        startMs,
        text,
      }));
      return { ...state, partialText: '', lines: [...state.lines, ...newLines] };
    }
    case 'skipped':
      return appendGap(state);
    default:
      return state;
  }
}
