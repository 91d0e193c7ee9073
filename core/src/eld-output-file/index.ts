export * from './buildOutputFile';
export * from './roadsideRange';
