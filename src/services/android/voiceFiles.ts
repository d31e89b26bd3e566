import type { ReadDirResItemT } from '@dr.pogodin/react-native-fs';
import { format } from 'date-fns/format';
import NativePerchRecorder from '../../specs/NativePerchRecorder';
import { createId } from '../../utils/createId';
import type { Recording } from '../recorder';
import { loadFileSystem } from './loadFileSystem';

/** `<createdAtMs>_<id>.aac` while recording; `_<durationMs>` is added once measured. */
const FILE_NAME = /^(\d+)_([\da-f-]+)(?:_(\d+))?\.aac$/;
const FILE_SCHEME = 'file://';

async function ensureDirectory(): Promise<string> {
  const { DocumentDirectoryPath, mkdir } = await loadFileSystem();
  const directory = `${DocumentDirectoryPath}/recordings`;
  await mkdir(directory);
  return directory;
}

function getFilePath({ fileUri }: Recording): string {
  return fileUri.slice(FILE_SCHEME.length);
}

/** react-native-share can serve the cache directory, but not the files directory. */
async function getShareCopyPath({ createdAt }: Recording): Promise<string> {
  const { CachesDirectoryPath } = await loadFileSystem();
  const timestamp = format(createdAt, 'yyyy-MM-dd_HH-mm-ss');
  return `${CachesDirectoryPath}/Perch_${timestamp}.aac`;
}

/** Measures a new or interrupted file once. Removes the empty file that a failed start leaves. */
async function readVoiceFile({
  path,
  name,
  size,
}: ReadDirResItemT): Promise<Recording | null> {
  const nameParts = FILE_NAME.exec(name);
  if (!nameParts) {
    return null;
  }
  const { moveFile, unlink } = await loadFileSystem();
  if (size === 0) {
    await unlink(path);
    return null;
  }
  const [, createdAtMs, id, storedDurationMs] = nameParts;
  let durationMs = Number(storedDurationMs);
  let finalPath = path;
  if (!storedDurationMs) {
    durationMs = await NativePerchRecorder.measureAudioDuration(path);
    finalPath = path.replace(/\.aac$/, `_${durationMs}.aac`);
    await moveFile(path, finalPath);
  }
  return {
    id,
    kind: 'voice',
    fileUri: FILE_SCHEME + finalPath,
    durationMs,
    createdAt: new Date(Number(createdAtMs)).toISOString(),
    source: 'mic',
  };
}

export async function createVoiceFilePath(): Promise<string> {
  return `${await ensureDirectory()}/${Date.now()}_${createId()}.aac`;
}

/** Skips `activePath`, the file that is being written. */
export async function listVoiceFiles(
  activePath: string | undefined,
): Promise<Recording[]> {
  const { readDir } = await loadFileSystem();
  const files = await readDir(await ensureDirectory());
  const recordings = await Promise.all(
    files.filter(({ path }) => path !== activePath).map(readVoiceFile),
  );
  return recordings.filter(recording => recording !== null);
}

export async function shareVoiceFile(recording: Recording): Promise<void> {
  const { copyFile } = await loadFileSystem();
  const { default: Share } = await import('react-native-share');
  const copyPath = await getShareCopyPath(recording);
  await copyFile(getFilePath(recording), copyPath);
  await Share.open({
    url: FILE_SCHEME + copyPath,
    type: 'audio/aac',
    failOnCancel: false,
  });
}

export async function deleteVoiceFile(recording: Recording): Promise<void> {
  const { exists, unlink } = await loadFileSystem();
  const copyPath = await getShareCopyPath(recording);
  if (await exists(copyPath)) {
    await unlink(copyPath);
  }
  await unlink(getFilePath(recording));
}
