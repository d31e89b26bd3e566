import mime from 'mime';
import type { DirectoryPage } from './directoryPage';

export interface FileHit {
  name: string;
  path: string;
  /** Relative, for display. Empty at the root; on an SD card it starts with the volume name. */
  directory: string;
  mime: string;
  sizeBytes: number;
  /** ISO 8601. */
  modifiedAt: string;
}

const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const mimeTypesByExtension = new Map<string, string>();

function getMimeType(name: string): string {
  const dotIndex = name.lastIndexOf('.');
  const extension = dotIndex === -1 ? '' : name.slice(dotIndex + 1);
  let mimeType = mimeTypesByExtension.get(extension);
  if (mimeType === undefined) {
    mimeType = mime.getType(extension) ?? UNKNOWN_MIME_TYPE;
    mimeTypesByExtension.set(extension, mimeType);
  }
  return mimeType;
}

export function createFileHit(page: DirectoryPage, index: number): FileHit {
  const name = page.fileNames[index];
  return {
    name,
    path: `${page.path}/${name}`,
    directory: page.displayPath,
    mime: getMimeType(name),
    sizeBytes: page.fileSizes[index],
    modifiedAt: new Date(page.fileTimes[index]).toISOString(),
  };
}
