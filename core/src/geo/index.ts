export * from './coordinates';
export * from './gazetteer';
export * from './jurisdictionNames';
export * from './plausibleMotion';
