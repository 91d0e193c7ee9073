export * from './bytes';
export * from './elm/ElmProtocol';
export * from './engineProtocol';
export * from './gattProfiles';
export * from './whereqube/WhereQubeProtocol';
export * from './sensors/btHome';
export * from './sensors/decodeSensor';
