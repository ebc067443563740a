import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Command } from 'commander';
import { readSnapshot } from '../../database/snapshot';
import { countStudyTotals, renderStudyReport } from '../../study-report/render-study-report';
import { readStudyStatistics } from '../../study-report/study-statistics';
import { addCommandGroup, type AdminContext } from '../command-group';

export function addStudyCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'study', description: 'how the study is going' });

  group.addCommand({
    usage: 'report [file]',
    description: 'write enrollment, retention, adherence, invalid results and withdrawals as one HTML page',
    example: 'report reports/march.html',
    async run({ args: [fileArgument], services, now, progress, resolvePath, audit }) {
      const today = now.toISOString().slice(0, 10);
      const file = resolvePath(fileArgument ?? `study-report-${today}.html`);
      if (!file.endsWith('.html')) throw new Error(`file must end in .html; received "${fileArgument}"`);
      await audit();
      progress.update('Reading the study');
      const statistics = await readSnapshot(services.database, (snapshot) => readStudyStatistics(snapshot, today));
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, await renderStudyReport(statistics));
      return { file, ...countStudyTotals(statistics) };
    },
  });
}
