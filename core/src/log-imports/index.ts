export * from './planLogImport';
export * from './readForeignLog';
