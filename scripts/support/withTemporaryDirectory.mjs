import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `action` with a new directory, which is removed afterwards. */
export async function withTemporaryDirectory(action) {
  const directory = await mkdtemp(path.join(tmpdir(), 'perch-check-'));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
