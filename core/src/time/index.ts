export * from './appTime';
export * from './dates';
export * from './durations';
export * from './logDays';
export * from './quarters';
