export const taskRecordTypes = {};
