export * from './dvirHtml';
export * from './gridGeometry';
export * from './html';
export * from './logHtml';
export * from './maintenanceHtml';
export * from './officerReport';
export * from './paperColors';
export * from './serviceText';
