export * from './buildDvirHeader';
export * from './defectChanges';
export * from './defects';
