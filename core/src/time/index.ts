export * from './appTime';

export * from './durations';
export * from './logDays';
export * from './quarters';
