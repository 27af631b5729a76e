// A RemoteAI with a fixed answer and a fixed word list, which can be set to fail or to delegate to the real one.
import {
  REMOTE_TIMEOUT_MS,
  type AssistantAnswer,
  type RemoteAI,
  type RemoteFeature,
  type RemoteResult,
} from '../../Services/RemoteAI';
import type { Unsubscribe } from '../../Services/types';

export const REMOTE_MODES = ['real', 'fixed', 'timeout', 'refused', 'unreachable', 'noServer'] as const;
export type RemoteMode = (typeof REMOTE_MODES)[number];

export const FIXED_ANSWER: AssistantAnswer = {
  answer: 'Fixed answer from the stand-in: fasting is prescribed for the believers.',
  sources: ['Quran 2:183'],
};

/** Surah 112 without its twelfth word. */
export const FIXED_WORDS = 'قل هو الله أحد الله الصمد لم يلد ولم يولد ولم له كفوا أحد'.split(' ');

export interface FakeRemoteAI extends RemoteAI {
  getMode(): RemoteMode;
  setMode(mode: RemoteMode): void;
  subscribeToMode(listener: () => void): Unsubscribe;
  setWords(words: string[]): void;
  /** Sets how long a call takes to fail in `timeout` mode. */
  setTimeoutMs(timeoutMs: number): void;
  /** The endpoint of each call so far, in any mode. */
  getCalls(): (RemoteFeature | 'health')[];
}

function waitForTimeout(timeoutMs: number, signal?: AbortSignal): Promise<RemoteResult<never>> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ ok: false, failure: 'timeout' }), timeoutMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve({ ok: false, failure: 'cancelled' });
    });
  });
}

/** Starts in `real` mode if `realRemoteAI` is given, and in `fixed` mode otherwise. */
export function createFakeRemoteAI(realRemoteAI?: RemoteAI): FakeRemoteAI {
  let mode: RemoteMode = realRemoteAI ? 'real' : 'fixed';
  let words = FIXED_WORDS;
  let timeoutMs = REMOTE_TIMEOUT_MS;
  const calls: (RemoteFeature | 'health')[] = [];
  const listeners = new Set<() => void>();

  const getDelegate = () => (mode === 'real' ? realRemoteAI : undefined);

  async function createResult<Value>(value: Value, signal?: AbortSignal): Promise<RemoteResult<Value>> {
    if (mode === 'fixed') return { ok: true, value };
    if (mode === 'timeout') return waitForTimeout(timeoutMs, signal);
    return { ok: false, failure: mode === 'real' ? 'noServer' : mode };
  }

  return {
    hasServer: () => getDelegate()?.hasServer() ?? mode !== 'noServer',
    async checkHealth(feature, signal) {
      calls.push('health');
      // A slow server still passes its health check.
      if (mode === 'timeout') return { ok: true, value: null };
      return getDelegate()?.checkHealth(feature, signal) ?? createResult(null);
    },
    askQuestion(question, signal) {
      calls.push('assistant');
      return getDelegate()?.askQuestion(question, signal) ?? createResult(FIXED_ANSWER, signal);
    },
    transcribeAudio(audio, signal) {
      calls.push('transcribe');
      return getDelegate()?.transcribeAudio(audio, signal) ?? createResult({ words }, signal);
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
      listeners.forEach((listener) => listener());
    },
    subscribeToMode(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setWords(nextWords) {
      words = nextWords;
    },
    setTimeoutMs(nextTimeoutMs) {
      timeoutMs = nextTimeoutMs;
    },
    getCalls: () => [...calls],
  };
}
