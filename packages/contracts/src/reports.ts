export const reportRecordTypes = {};
