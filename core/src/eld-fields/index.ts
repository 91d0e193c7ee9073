export * from './checkValues';
export * from './eventFields';
export * from './eventCodes';
export * from './faultCodes';
