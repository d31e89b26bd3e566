import { i18n } from '../../../locales/i18n';
import type { FileHit } from '../../../search/files/fileIndex';
import type { IconName } from '../../../types/icon';
import { formatDay } from '../../../utils/formatDay';

const SIZE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

const ICONS_BY_MIME_TYPE: [RegExp, IconName][] = [
  [/^image\//, 'file-image'],
  [/^video\//, 'file-play'],
  [/^audio\//, 'file-music'],
  [/spreadsheet|excel|csv/, 'file-spreadsheet'],
  [/presentation|powerpoint/, 'presentation'],
  [/package-archive/, 'package'],
  [/epub/, 'book-open'],
  [/zip|compressed|rar$|tar$/, 'file-archive'],
  [/^text\/|pdf|word|opendocument|rtf/, 'file-text'],
];

export function getFileIcon(mimeType: string): IconName {
  return (
    ICONS_BY_MIME_TYPE.find(([pattern]) => pattern.test(mimeType))?.[1] ??
    'file'
  );
}

export function formatFileSize(sizeBytes: number): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    size /= 1000;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}

/** The file's own directory, size and date. Parent directories would hide the rest. */
export function describeFile({
  directory,
  sizeBytes,
  modifiedAt,
}: FileHit): string {
  const directoryName =
    directory.split('/').at(-1) || i18n.t('search.file.rootDirectory');
  return [
    directoryName,
    formatFileSize(sizeBytes),
    formatDay(new Date(modifiedAt)),
  ].join(' · ');
}
