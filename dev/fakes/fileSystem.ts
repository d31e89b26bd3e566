import type {
  DirectoryEntry,
  FileSystemService,
} from '../../src/services/fileSystem';
import { SAMPLE_FILES } from '../sample/files';
import type { FakePhone } from './phone';

type FileDetails = Pick<DirectoryEntry, 'sizeBytes' | 'modifiedAtMs'>;

/** Paths of the controls are relative to shared storage: "Download/a.pdf". */
export interface FakeFileSystem extends FileSystemService {
  /** How long each directory read takes. */
  readDelayMs: number;
  addFile(path: string, details?: Partial<FileDetails>): void;
  removeFile(path: string): void;
}

const ROOT = '/storage/emulated/0';
const DAY_MS = 86_400_000;

export function createFakeFileSystem(phone: FakePhone): FakeFileSystem {
  const directories = new Map<string, Map<string, DirectoryEntry>>();
  const modificationTimes = new Map<string, number>();

  function setEntry(path: string, details: FileDetails | null): void {
    const separatorIndex = path.lastIndexOf('/');
    const parent = path.slice(0, separatorIndex);
    const name = path.slice(separatorIndex + 1);
    const entries = directories.get(parent) ?? new Map();
    if (!directories.has(parent)) {
      directories.set(parent, entries);
      if (parent !== ROOT) {
        setEntry(parent, { sizeBytes: 4096, modifiedAtMs: Date.now() });
      }
    }
    if (details) {
      const isDirectory = directories.has(path);
      entries.set(name, { name, isDirectory, ...details });
    } else {
      entries.delete(name);
    }
    modificationTimes.set(parent, Math.floor(Date.now() / 1000) * 1000);
  }

  function readOrThrow<Value>(values: Map<string, Value>, path: string): Value {
    const value = values.get(path);
    if (value === undefined || !phone.grantedPermissions.has('allFiles')) {
      throw new Error(`Cannot read directory "${path}"`);
    }
    return value;
  }

  const fileSystem: FakeFileSystem = {
    readDelayMs: 0,
    addFile: (path, { sizeBytes = 1024, modifiedAtMs = Date.now() } = {}) =>
      setEntry(`${ROOT}/${path}`, { sizeBytes, modifiedAtMs }),
    removeFile: path => setEntry(`${ROOT}/${path}`, null),
    listStorageRoots: async () => [ROOT],
    async readDirectory(path) {
      if (fileSystem.readDelayMs > 0) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, fileSystem.readDelayMs),
        );
      }
      return [...readOrThrow(directories, path).values()];
    },
    readModifiedAtMs: async path => readOrThrow(modificationTimes, path),
  };
  SAMPLE_FILES.forEach(([path, kilobytes, ageDays]) =>
    fileSystem.addFile(path, {
      sizeBytes: kilobytes * 1000,
      modifiedAtMs: Date.now() - ageDays * DAY_MS,
    }),
  );
  return fileSystem;
}
