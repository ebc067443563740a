import type { SurveyDefinition } from '@daymark/domain';
import type { ExportTable } from '../export-table';
import { CONSENTS_TABLE } from './consents';
import { EVENTS_TABLE } from './events';
import { HEALTH_VALUES_TABLE } from './health-values';
import { PARTICIPANTS_TABLE } from './participants';
import { listSurveyTables } from './survey-answers';
import { TASK_ATTEMPTS_TABLE } from './task-attempts';
import { TASK_SCORE_TABLES } from './task-scores';

export function listExportTables(definitions: SurveyDefinition[]): ExportTable[] {
  return [
    PARTICIPANTS_TABLE,
    CONSENTS_TABLE,
    ...listSurveyTables(definitions),
    TASK_ATTEMPTS_TABLE,
    ...TASK_SCORE_TABLES,
    HEALTH_VALUES_TABLE,
    EVENTS_TABLE,
  ];
}
