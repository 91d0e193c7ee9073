export * from './durations';
export * from './logDays';
