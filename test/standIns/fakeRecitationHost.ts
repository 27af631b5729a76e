// An in-memory recitation host that serves a short silent MP3 file for every verse.
import { RecitationError, type RecitationFailure } from '../../Rules/recitation/failure';
import type { RecitationHost } from '../../Services/RecitationHost';

// MPEG-1 Layer III, 32 kbit/s, 48 kHz, mono.
const FRAME_HEADER = [0xff, 0xfb, 0x14, 0xc0];
const FRAME_BYTES = 96;

/** A response body, a failure, or `pending` for a request that stays open until it is aborted. */
export type FakeResponse = Uint8Array<ArrayBuffer> | RecitationFailure | 'pending';

export interface FakeRecitationHost extends RecitationHost {
  readonly requestedKeys: string[];
  setResponse(audioKey: string, response: FakeResponse): void;
  resetResponses(): void;
}

export function createSilentMp3(frameCount = 10): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(frameCount * FRAME_BYTES);
  for (let offset = 0; offset < bytes.length; offset += FRAME_BYTES) bytes.set(FRAME_HEADER, offset);
  return bytes;
}

export function createFakeRecitationHost(): FakeRecitationHost {
  const requestedKeys: string[] = [];
  const responsesByKey = new Map<string, FakeResponse>();

  return {
    isConfigured: true,
    requestedKeys,
    setResponse: (audioKey, response) => void responsesByKey.set(audioKey, response),
    resetResponses: () => responsesByKey.clear(),
    getAudioUrl: (audioKey) => `fake-host:${audioKey}`,
    async fetchAudio(audioKey, signal) {
      requestedKeys.push(audioKey);
      const response = responsesByKey.get(audioKey) ?? createSilentMp3();
      if (response === 'pending') {
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
        throw new RecitationError('unreachable', `The request for ${audioKey} was aborted.`);
      }
      if (typeof response === 'string') throw new RecitationError(response, `The request for ${audioKey} failed.`);
      return response;
    },
  };
}
