export * from './reduceDutyState';
export * from './state';
export * from './statusChange';
export * from './thresholds';
