export const healthRecordTypes = {};
