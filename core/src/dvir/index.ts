export * from './defects';
