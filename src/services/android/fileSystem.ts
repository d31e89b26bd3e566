import type { FileSystemService } from '../fileSystem';
import { loadFileSystem } from './loadFileSystem';

/** Each volume holds this app's `<root>/Android/data/<package>/files`. */
const APP_DIRECTORY_SUFFIX = /\/Android\/data\/.*$/;

export const androidFileSystem: FileSystemService = {
  async listStorageRoots() {
    const { ExternalStorageDirectoryPath, getAllExternalFilesDirs } =
      await loadFileSystem();
    const volumeRoots = (await getAllExternalFilesDirs()).map(path =>
      path.replace(APP_DIRECTORY_SUFFIX, ''),
    );
    return [...new Set([ExternalStorageDirectoryPath, ...volumeRoots])];
  },

  async readDirectory(path) {
    const { readDir } = await loadFileSystem();
    return (await readDir(path)).map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
      // The library reports a modification time of 0 as null.
      modifiedAtMs: entry.mtime?.getTime() ?? 0,
    }));
  },

  async readModifiedAtMs(path) {
    const { stat } = await loadFileSystem();
    return (await stat(path)).mtime.getTime();
  },
};
