/** React Native provides this global, but its type definitions omit it. */
declare function requestIdleCallback(
  callback: () => void,
  options?: { timeout: number },
): number;
