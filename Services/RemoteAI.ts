// The app's server, which answers questions and transcribes recitations.
export const REMOTE_TIMEOUT_MS = 30_000;

export type RemoteFeature = 'assistant' | 'transcribe';

export type RemoteFailure =
  /** The build has no server URL. */
  | 'noServer'
  /** The connection failed, or the response did not come from this app's server. */
  | 'unreachable'
  /** The server cannot serve the request now: rate limit, overload, missing model or internal error. */
  | 'refused'
  /** The server rejected this question or recording, so sending it again cannot succeed. */
  | 'invalidInput'
  /** No complete response arrived within REMOTE_TIMEOUT_MS. */
  | 'timeout'
  /** The caller aborted `signal`. */
  | 'cancelled';

/** `errorCode` is the `error` field of the server's response, if it sent one. */
export type RemoteResult<Value> =
  { ok: true; value: Value } | { ok: false; failure: RemoteFailure; errorCode?: string };

export interface AssistantAnswer {
  answer: string;
  /** Such as "Quran 2:183-185" and "Bukhari 1933". Empty if no source was found. */
  sources: string[];
}

export interface Transcript {
  words: string[];
}

/** Methods resolve with a failure and never reject. Only `hasServer` may be called before the user's consent. */
export interface RemoteAI {
  /** Whether a server URL is set. Sends nothing. */
  hasServer(): boolean;
  /** Succeeds if the server can serve `feature` now. Sends no user data. */
  checkHealth(feature: RemoteFeature, signal?: AbortSignal): Promise<RemoteResult<null>>;
  askQuestion(question: string, signal?: AbortSignal): Promise<RemoteResult<AssistantAnswer>>;
  transcribeAudio(audio: Uint8Array<ArrayBuffer>, signal?: AbortSignal): Promise<RemoteResult<Transcript>>;
}
