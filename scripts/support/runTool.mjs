import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs `command` from PATH. `output` is stdout followed by stderr. */
export function runTool(command, args, options = {}) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    ...options,
  });
  if (error) {
    throw new Error(
      `Cannot run ${command} (${error.code}). See docs/development.md for the required tools.`,
    );
  }
  return { status, stdout, output: stdout + stderr };
}

/** Returns the tool's stdout, or throws with its output if it exits non-zero. */
export function runToolOrThrow(command, args, options) {
  const { status, stdout, output } = runTool(command, args, options);
  if (status !== 0) {
    throw new Error(`${command} exited with status ${status}:\n${output}`);
  }
  return stdout;
}
