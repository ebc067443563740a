import type { ContentTables } from '../features/content/tables';
import type { EventsTables } from '../features/events/tables';
import type { HealthTables } from '../features/health/tables';
import type { LibraryTables } from '../features/library/tables';
import type { ReportsTables } from '../features/reports/tables';
import type { SyncTables } from '../features/sync/tables';
import type { TasksTables } from '../features/tasks/tables';
import type { CoreTables } from './core-tables';

export type Tables = CoreTables &
  ContentTables &
  SyncTables &
  TasksTables &
  LibraryTables &
  HealthTables &
  ReportsTables &
  EventsTables;
