type BatcherOptions<Input, Output> = {
  /** Returns one output per input, in order. If it throws, every call in the batch fails. */
  runBatch(inputs: Input[]): Promise<Output[]>;
  maximumConcurrency: number;
  maximumBatchSize: number;
  /** Inputs with the same key run one after the other, in order of arrival. */
  getKey?(input: Input): string;
};

type Call<Input, Output> = { input: Input; key: unknown; resolve(output: Output): void; reject(error: unknown): void };

/**
 * Returns a function whose concurrent calls share database round trips. No timer delays a call: it runs at the end of
 * the current event loop iteration, or, while `maximumConcurrency` batches are running, with the next batch.
 */
export function createBatcher<Input, Output>(
  options: BatcherOptions<Input, Output>,
): (input: Input) => Promise<Output> {
  const waitingCalls = new Set<Call<Input, Output>>();
  const runningKeys = new Set<unknown>();
  let runningBatchCount = 0;

  function takeBatch(): Call<Input, Output>[] {
    const batch: Call<Input, Output>[] = [];
    for (const call of waitingCalls) {
      if (runningKeys.has(call.key)) continue;
      runningKeys.add(call.key);
      waitingCalls.delete(call);
      if (batch.push(call) === options.maximumBatchSize) break;
    }
    return batch;
  }

  async function runNextBatch(): Promise<void> {
    const batch = runningBatchCount < options.maximumConcurrency ? takeBatch() : [];
    if (batch.length === 0) return;
    runningBatchCount += 1;
    try {
      const outputs = await options.runBatch(batch.map(({ input }) => input));
      batch.forEach((call, index) => call.resolve(outputs[index]!));
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
    for (const { key } of batch) runningKeys.delete(key);
    runningBatchCount -= 1;
    setImmediate(runNextBatch);
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waitingCalls.add({ input, key: options.getKey?.(input) ?? Symbol(), resolve, reject });
      setImmediate(runNextBatch);
    });
}
