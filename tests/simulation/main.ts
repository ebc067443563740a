// npm run test:simulation -- [historyCount] [firstSeed]
import { runSimulation } from './run-simulation';

/** Each batch has its own seed and server, so that a failure is quick to reproduce. */
const BATCH_SIZE = 250;

async function main() {
  const [historyCount = 10_000, firstSeed = 1000] = process.argv.slice(2).map(Number);
  const totals = { historyCount: 0, actionCount: 0, savedRecordCount: 0 };
  for (let seed = firstSeed; totals.historyCount < historyCount; seed += 1) {
    const batchSize = Math.min(BATCH_SIZE, historyCount - totals.historyCount);
    const { actionCount, savedRecordCount } = await runSimulation({ seed, historyCount: batchSize });
    totals.historyCount += batchSize;
    totals.actionCount += actionCount;
    totals.savedRecordCount += savedRecordCount;
    console.log(JSON.stringify({ seed, ...totals }));
  }
}

void main();
