const BATCH_SIZE = 500;

/** Maps `inputs`, and awaits `yieldToInput` after each full batch. */
export async function mapInBatches<Input, Output>(
  inputs: readonly Input[],
  transform: (input: Input) => Output,
  yieldToInput: () => Promise<void>,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const input of inputs) {
    outputs.push(transform(input));
    if (outputs.length % BATCH_SIZE === 0) {
      await yieldToInput();
    }
  }
  return outputs;
}
