export * from './buildOutputFile';
export * from './readFileTimeline';
export * from './readOutputFile';
export * from './roadsideRange';
export * from './ruleRemarks';
