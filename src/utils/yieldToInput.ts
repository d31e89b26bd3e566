const MAX_WAIT_MS = 50;

/** Resolves after pending input and rendering; `setImmediate` yields to neither. */
export function yieldToInput(): Promise<void> {
  return new Promise(resolve => {
    requestIdleCallback(() => resolve(), { timeout: MAX_WAIT_MS });
  });
}
