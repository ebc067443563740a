export const eventRecordTypes = {};
