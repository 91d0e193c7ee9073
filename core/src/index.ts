export * from './accounts';
export * from './duty-log';
export * from './duty-tracking';
export * from './eld-output-file';
export * from './geo';
export * from './hos';
export * from './schemas';
export * from './time';
