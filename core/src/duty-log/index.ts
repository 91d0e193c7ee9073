export * from './createDutyEvent';
export * from './dailyLog';
export * from './evaluateLog';
export * from './timeline';
export * from './validateUploadedEvent';
export * from './upcomingLimits';
export * from './violations';
