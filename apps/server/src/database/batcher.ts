/** A batch that runs longer stops counting against the concurrency, so that one stalled connection blocks no others. */
export const STALL_TIMEOUT_MS = 1000;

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
  const countedBatches = new Set<Call<Input, Output>[]>();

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

  function releaseBatch(batch: Call<Input, Output>[]): void {
    countedBatches.delete(batch);
    setImmediate(runNextBatch);
  }

  async function runNextBatch(): Promise<void> {
    const batch = countedBatches.size < options.maximumConcurrency ? takeBatch() : [];
    if (batch.length === 0) return;
    countedBatches.add(batch);
    const stallTimer = setTimeout(releaseBatch, STALL_TIMEOUT_MS, batch);
    try {
      const outputs = await options.runBatch(batch.map(({ input }) => input));
      batch.forEach((call, index) => call.resolve(outputs[index]!));
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
    for (const { key } of batch) runningKeys.delete(key);
    clearTimeout(stallTimer);
    releaseBatch(batch);
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waitingCalls.add({ input, key: options.getKey?.(input) ?? Symbol(), resolve, reject });
      setImmediate(runNextBatch);
    });
}
