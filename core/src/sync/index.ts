export * from './applyFleetUpdate';
export * from './concurrentEdits';
export * from './getSilenceReason';
export * from './notificationPaths';
export * from './storedFormats';
