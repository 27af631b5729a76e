// An in-memory file store. Its URIs are object URLs, which a browser plays while offline.
import type { Files } from '../../Services/Files';

const DEFAULT_CAPACITY_BYTES = 8_000_000_000;

export interface MemoryFiles extends Files {
  listPaths(): string[];
  /** A write past `byteCount` stores the bytes that fit and then rejects, as a full disk does. */
  setCapacity(byteCount?: number): void;
}

interface MemoryFile {
  blob: Blob;
  uri: string;
}

export function createMemoryFiles(): MemoryFiles {
  const filesByPath = new Map<string, MemoryFile>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  const listPaths = () => [...filesByPath.keys()].sort();
  const listDirectory = (directory: string) => listPaths().filter((path) => path.startsWith(`${directory}/`));
  const sumBytes = (paths: string[]) => paths.reduce((sum, path) => sum + getFile(path).blob.size, 0);
  const getFreeByteCount = () => Math.max(0, capacityBytes - sumBytes([...filesByPath.keys()]));

  function getFile(path: string): MemoryFile {
    const file = filesByPath.get(path);
    if (!file) throw new Error(`ENOENT: no file at path "${path}".`);
    return file;
  }

  function deleteFile(path: string) {
    if (filesByPath.has(path)) URL.revokeObjectURL(getFile(path).uri);
    filesByPath.delete(path);
  }

  return {
    isSupported: true,
    listPaths,
    setCapacity(byteCount = DEFAULT_CAPACITY_BYTES) {
      capacityBytes = byteCount;
    },
    hasFile: async (path) => filesByPath.has(path),
    getFileUri: (path) => getFile(path).uri,
    async writeFile(path, bytes) {
      deleteFile(path);
      const blob = new Blob([bytes.subarray(0, getFreeByteCount())], { type: 'audio/mpeg' });
      filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
      if (blob.size < bytes.length) throw new Error(`ENOSPC: no space left for path "${path}".`);
    },
    async moveFile(sourcePath, destinationPath) {
      const file = getFile(sourcePath);
      deleteFile(destinationPath);
      filesByPath.set(destinationPath, file);
      filesByPath.delete(sourcePath);
    },
    deleteFile: async (path) => deleteFile(path),
    async getDirectoryInfo(directory) {
      const paths = listDirectory(directory);
      return { fileNames: paths.map((path) => path.slice(directory.length + 1)), byteCount: sumBytes(paths) };
    },
    deleteDirectory: async (directory) => listDirectory(directory).forEach(deleteFile),
    getFreeByteCount: async () => getFreeByteCount(),
  };
}
