export * from './assets';
export * from './isSameDevice';
export * from './serviceStatus';
export * from './trailerUses';
