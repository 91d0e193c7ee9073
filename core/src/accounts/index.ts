export * from './users';
export * from './vin';
