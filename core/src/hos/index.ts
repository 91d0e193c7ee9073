export * from './evaluateHos';
export * from './limits';
export * from './restProgress';
export type * from './types';
