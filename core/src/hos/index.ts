export * from './evaluateHos';
export * from './limits';
export * from './restProgress';
export type * from './types';
export * from './planTrip';
export * from './splitGuidance';
