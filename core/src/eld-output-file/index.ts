export * from './buildOutputFile';
export * from './roadsideRange';
export * from './readFileTimeline';
export * from './readOutputFile';
