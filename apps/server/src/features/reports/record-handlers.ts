import { defineRecordHandler, type RecordHandler } from '../../records/record-handler';

export const reportRecordHandlers: RecordHandler[] = [
  defineRecordHandler({
    type: 'weeklyReport',
    table: 'weeklyReports',
    columns: { weekStart: 'date', status: 'text', surveyCount: 'smallint', items: 'jsonb' },
    toRow: (record) => record.payload,
    toPayload: ({ weekStart, status, surveyCount, items }) => ({ weekStart, status, surveyCount, items }),
  }),
  defineRecordHandler({
    type: 'providerReport',
    table: 'providerReports',
    columns: { fromDate: 'date', toDate: 'date' },
    toRow: ({ payload }) => ({ fromDate: payload.from, toDate: payload.to }),
    toPayload: (row) => ({ from: row.fromDate, to: row.toDate }),
  }),
];
