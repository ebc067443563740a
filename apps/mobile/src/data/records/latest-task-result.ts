import type { TaskResult } from '@daymark/contracts';
import type { DateRange, InvalidReason, TaskType } from '@daymark/domain';
import type { AccountStore } from '../account-store';

/** An `invalidReason` of null selects valid results. */
type TaskResultQuery = Partial<DateRange> & { taskType: TaskType; invalidReason: InvalidReason | null };

/** Returns the latest result that matches, and reads no other row. */
export function findLatestTaskResult(
  store: AccountStore,
  { taskType, invalidReason, from = '0000-01-01', to = '9999-12-31' }: TaskResultQuery,
): TaskResult | null {
  const [row] = store.database.read<{ payload: string }>(
    'taskResult',
    `select json_extract(envelope, '$.payload') as payload from records
     where type = 'taskResult' and date between ? and ?
       and json_extract(envelope, '$.payload.taskType') = ?
       and json_extract(envelope, '$.payload.invalidReason') is ?
     order by date desc, position desc limit 1`,
    [from, to, taskType, invalidReason],
  );
  return row ? (JSON.parse(row.payload) as TaskResult) : null;
}
