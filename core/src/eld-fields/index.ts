export * from './checkValues';
export * from './eventFields';
