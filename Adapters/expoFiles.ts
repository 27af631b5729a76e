// The Files service on expo-file-system.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files } from '../Services/Files';

// iOS copies the document directory to iCloud, and expo-file-system cannot exclude a file from that backup.
function getRootDirectory(): Directory {
  return Platform.OS === 'ios' ? Paths.cache : Paths.document;
}

function getFile(path: string): File {
  return new File(getRootDirectory(), path);
}

function getDirectory(path: string): Directory {
  return new Directory(getRootDirectory(), path);
}

export function createExpoFiles(): Files {
  return {
    isSupported: true,
    hasFile: async (path) => getFile(path).exists,
    getFileUri: (path) => getFile(path).uri,
    async writeFile(path, bytes) {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      file.write(bytes);
    },
    moveFile: (sourcePath, destinationPath) => getFile(sourcePath).move(getFile(destinationPath), { overwrite: true }),
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async getDirectoryInfo(path) {
      const directory = getDirectory(path);
      if (!directory.exists) return { fileNames: [], byteCount: 0 };
      const { files, size } = directory.info();
      return { fileNames: files ?? [], byteCount: size ?? 0 };
    },
    async deleteDirectory(path) {
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
