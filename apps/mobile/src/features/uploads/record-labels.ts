import type { RecordType } from '@daymark/contracts';

export const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  surveyResponse: 'Survey',
  feedback: 'Feedback',
  profileField: 'Profile change',
  sharingPreference: 'Sharing choice',
  taskResult: 'Task result',
  healthSample: 'Health value',
  event: 'Logged event',
  weeklyReport: 'Weekly report',
  providerReport: 'Provider report',
};
