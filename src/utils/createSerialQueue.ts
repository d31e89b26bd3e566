type EnqueueOperation = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Each operation starts once the previous one has settled, even by rejecting. */
export function createSerialQueue(): EnqueueOperation {
  let previousResult: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = previousResult.then(operation, operation);
    previousResult = result;
    return result;
  };
}
