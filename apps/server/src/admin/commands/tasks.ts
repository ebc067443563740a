import { TASK_SCORING_VERSION } from '@daymark/domain';
import type { Command } from 'commander';
import { rescoreTasks } from '../../features/tasks';
import { addCommandGroup, type AdminContext } from '../command-group';

export function addTaskCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'tasks', description: 'results of the active tasks' });

  group.addChangeCommand({
    usage: 'rescore',
    description: 'score the stored raw events with the current scoring version, and keep the earlier scores',
    example: 'rescore --dry-run',
    async run({ transaction, now, progress, audit }) {
      const summary = await rescoreTasks(transaction, {
        rescoredAt: now,
        onProgress: (rescoredCount) => progress.update(`Rescored ${rescoredCount} results`),
      });
      const report = { scoringVersion: TASK_SCORING_VERSION, ...summary };
      await audit({ details: report });
      return report;
    },
  });
}
