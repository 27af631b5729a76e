// The Files service in a browser, where expo-file-system is unavailable: an empty, read-only store.
import type { Files } from '../Services/Files';

function throwUnsupportedError(path: string): never {
  throw new Error(`Cannot access path "${path}": file storage is unsupported in a browser.`);
}

export function createExpoFiles(): Files {
  return {
    isSupported: false,
    hasFile: async () => false,
    getFileUri: throwUnsupportedError,
    writeFile: async (path) => throwUnsupportedError(path),
    moveFile: async (sourcePath) => throwUnsupportedError(sourcePath),
    deleteFile: async () => {},
    getDirectoryInfo: async () => ({ fileNames: [], byteCount: 0 }),
    deleteDirectory: async () => {},
    getFreeByteCount: async () => 0,
  };
}
