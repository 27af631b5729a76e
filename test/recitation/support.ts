// Drives recitation in the real store, over the stand-in player, host and files.
import type { PlayerEvent } from '../../Services/Player';
import { createTestServices, flushPromises, startTestApp } from '../support/testApp';

export async function startRecitationApp(services = createTestServices()) {
  const { store } = await startTestApp(services);

  async function emitPlayerEvent(event: PlayerEvent) {
    services.player.emitEvent(event);
    await flushPromises();
  }

  async function finishTracks(trackCount: number) {
    for (let index = 0; index < trackCount; index++) await emitPlayerEvent('finished');
  }

  /** Maps each URI that the player was given back to its file, such as "112001". */
  function listPlayedFiles(): (string | undefined)[] {
    const { files, player } = services;
    const findPath = (uri: string) => files.listPaths().find((path) => files.getFileUri(path) === uri);
    return player.playedTracks.map((track) => findPath(track.uri)?.match(/\d{6}/)?.[0]);
  }

  return { ...services, services, store, emitPlayerEvent, finishTracks, listPlayedFiles };
}
