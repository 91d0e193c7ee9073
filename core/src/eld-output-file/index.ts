export * from './buildOutputFile';
export * from './readFileTimeline';
export * from './readOutputFile';
export * from './recordSegments';
export * from './roadsideRange';
export * from './ruleRemarks';
export type { OutputFileInput } from './fileRecords';
