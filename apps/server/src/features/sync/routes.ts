import {
  downloadResponseSchema,
  MAXIMUM_UPLOAD_BYTE_COUNT,
  uploadRequestSchema,
  uploadResponseSchema,
} from '@daymark/contracts';
import { z } from 'zod';
import { defineRoute } from '../../http/route';
import { cursorSchema, downloadRecords } from './download-records';
import { uploadRecords } from './upload-records';

export const uploadRoute = defineRoute({
  method: 'post',
  path: '/sync',
  summary: 'Upload records, and get a status for each',
  access: 'participant',
  body: uploadRequestSchema,
  maximumBodyByteCount: MAXIMUM_UPLOAD_BYTE_COUNT,
  response: uploadResponseSchema,
  async handle({ session: { participantId }, body: { records } }, { database, clock }) {
    return { results: await uploadRecords(database, { participantId, records, receivedAt: clock.now() }) };
  },
});

export const downloadRoute = defineRoute({
  method: 'get',
  path: '/sync',
  summary: "Download the participant's records in commit order",
  access: 'participant',
  query: z.object({ cursor: cursorSchema.optional() }),
  response: downloadResponseSchema,
  handle: ({ session, query }, { database }) => downloadRecords(database, session.participantId, query.cursor),
});
