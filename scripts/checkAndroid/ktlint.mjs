import path from 'node:path';
import { runToolOrThrow } from '../support/runTool.mjs';

export function checkKtlint(projectRoot) {
  runToolOrThrow(
    'ktlint',
    [
      '--relative',
      `--editorconfig=${path.resolve('.editorconfig')}`,
      'android/app/src/**/*.kt',
    ],
    { cwd: projectRoot },
  );
  return 'no style violations';
}
