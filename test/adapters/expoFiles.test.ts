// Runs the adapter on expo-file-system's own in-memory mock.
import { createExpoFiles } from '../../Adapters/expoFiles';

const files = createExpoFiles();

afterEach(() => files.deleteDirectory('audio'));

test('writeFile creates the parent directories', async () => {
  await files.writeFile('audio/1/a.mp3', new Uint8Array(3));
  expect(await files.getDirectoryInfo('audio/1')).toEqual({ fileNames: ['a.mp3'], byteCount: 3 });
});

test('moveFile overwrites the destination', async () => {
  await files.writeFile('audio/1/a.mp3', new Uint8Array(3));
  await files.writeFile('audio/1/a.mp3.part', new Uint8Array(5));
  await files.moveFile('audio/1/a.mp3.part', 'audio/1/a.mp3');
  expect(await files.getDirectoryInfo('audio/1')).toEqual({ fileNames: ['a.mp3'], byteCount: 5 });
});

test('a missing directory is empty', async () => {
  expect(await files.getDirectoryInfo('audio/2')).toEqual({ fileNames: [], byteCount: 0 });
});

test('deleteDirectory is recursive', async () => {
  await files.writeFile('audio/1/a.mp3', new Uint8Array(3));
  await files.deleteDirectory('audio');
  expect(await files.hasFile('audio/1/a.mp3')).toBe(false);
});

test('deleteFile ignores a missing file', async () => {
  await expect(files.deleteFile('audio/1/a.mp3')).resolves.toBeUndefined();
});
