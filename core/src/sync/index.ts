export * from './applyFleetUpdate';
export * from './concurrentEdits';
export * from './notificationPaths';
export * from './storedFormats';
