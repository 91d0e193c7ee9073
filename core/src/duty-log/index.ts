export * from './createDutyEvent';
export * from './dailyLog';
export * from './evaluateLog';
export * from './timeline';
export * from './validateUploadedEvent';
