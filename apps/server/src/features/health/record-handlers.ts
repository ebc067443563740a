import { isDateShared } from '@daymark/contracts';
import { HEALTH_METRICS } from '@daymark/domain';
import { defineRecordHandler, type RecordHandler, RecordRejection } from '../../records/record-handler';

const healthSampleHandler = defineRecordHandler({
  type: 'healthSample',
  table: 'healthSamples',
  columns: {
    type: 'text',
    date: 'date',
    value: 'double precision',
    startAt: 'timestamptz',
    endAt: 'timestamptz',
    source: 'text',
    isDeleted: 'boolean',
  },
  toRow({ payload: { type, date, value, start, end, source, isDeleted } }, { sharingPreferences }) {
    // A lab result has no sharing toggle, because the participant enters each one by choice.
    if (type !== 'vitaminDngml' && !isDateShared(sharingPreferences, type, date)) {
      throw new RecordRejection('sharingDisabled', `${HEALTH_METRICS[type].label} sharing is off for this date.`);
    }
    return { type, date, value, startAt: start, endAt: end, source, isDeleted };
  },
  toPayload: ({ type, date, value, startAt, endAt, source, isDeleted }) => ({
    type,
    date,
    value,
    start: startAt.toISOString(),
    end: endAt.toISOString(),
    source,
    isDeleted,
  }),
});

export const healthRecordHandlers: RecordHandler[] = [healthSampleHandler];
