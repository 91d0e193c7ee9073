export * from './logSettings';
export * from './settingChanges';
export * from './terminals';
