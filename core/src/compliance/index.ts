export * from './convertReceiptToDocument';
export * from './credentials';
export * from './driverFindings';
export * from './fuelFindings';
export * from './logFindings';
export * from './truckFindings';
export * from './types';
