import { createBatcher, STALL_TIMEOUT_MS } from './batcher';

afterEach(() => jest.useRealTimers());

function createRecordingBatcher(options = {}) {
  const batches = [];
  const double = createBatcher({
    maximumConcurrency: 1,
    maximumBatchSize: 10,
    async runBatch(numbers) {
      batches.push(numbers);
      return numbers.map((number) => number * 2);
    },
    ...options,
  });
  return { double, batches };
}

test('concurrent calls share a batch, and each gets its own output', async () => {
  const { double, batches } = createRecordingBatcher();
  expect(await Promise.all([1, 2, 3].map(double))).toEqual([2, 4, 6]);
  expect(batches).toEqual([[1, 2, 3]]);
});

test('a batch has at most maximumBatchSize inputs', async () => {
  const { double, batches } = createRecordingBatcher({ maximumBatchSize: 2 });
  await Promise.all([1, 2, 3].map(double));
  expect(batches).toEqual([[1, 2], [3]]);
});

test('inputs with the same key run in separate batches, in order', async () => {
  const { double, batches } = createRecordingBatcher({ maximumConcurrency: 2, getKey: (number) => String(number % 2) });
  await Promise.all([1, 3, 2, 5].map(double));
  expect(batches).toEqual([[1, 2], [3], [5]]);
});

test('a failed batch rejects its own calls and not later ones', async () => {
  const runBatch = jest.fn().mockRejectedValueOnce(new Error('connection lost')).mockResolvedValue([4]);
  const { double } = createRecordingBatcher({ maximumBatchSize: 1, runBatch });
  expect(await Promise.allSettled([1, 2].map(double))).toMatchObject([{ status: 'rejected' }, { value: 4 }]);
});

test('a stalled batch stops blocking later calls after STALL_TIMEOUT_MS', async () => {
  jest.useFakeTimers();
  const runBatch = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue([4]);
  const { double } = createRecordingBatcher({ maximumBatchSize: 1, runBatch });
  const [, secondCall] = [1, 2].map(double);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 1);
  expect(await secondCall).toBe(4);
});
