// A static file host with one MP3 file for each verse. An `audioKey` is the file's name, such as "002255.mp3".
export interface RecitationHost {
  /** False if the build has no host URL. */
  readonly isConfigured: boolean;
  getAudioUrl(audioKey: string): string;
  /** Resolves with the complete response body, or rejects with a RecitationError. */
  fetchAudio(audioKey: string, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
}
