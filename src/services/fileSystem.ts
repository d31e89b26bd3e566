export interface DirectoryEntry {
  name: string;
  /** True for a link to a directory too: links are followed, and not reported. */
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Read access to shared storage. Paths are absolute, with no trailing slash. */
export interface FileSystemService {
  /** Returns internal shared storage first, then any SD cards. */
  listStorageRoots(): Promise<string[]>;
  /** Rejects when `path` is missing or unreadable. */
  readDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Truncated to whole seconds. Rejects when `path` is missing. */
  readModifiedAtMs(path: string): Promise<number>;
}
