// The reasons that playback or a download can fail. Each has its own message on screen.
export type RecitationFailure =
  | 'notConfigured'
  | 'offline'
  | 'unreachable'
  | 'notFound'
  | 'hostError'
  | 'timeout'
  | 'invalidAudio'
  | 'storage'
  | 'playback';

export class RecitationError extends Error {
  readonly failure: RecitationFailure;

  constructor(failure: RecitationFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RecitationError';
    this.failure = failure;
  }
}

/** The host rejects only with a RecitationError, so any other error from the audio cache comes from the file system. */
export function getRecitationFailure(error: unknown): RecitationFailure {
  return error instanceof RecitationError ? error.failure : 'storage';
}
