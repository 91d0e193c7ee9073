export * from './buildOutputFile';
export * from './checkValues';
export * from './eventFields';
export * from './roadsideRange';
