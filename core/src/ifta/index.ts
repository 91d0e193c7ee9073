export * from './computeReturn';
export * from './returnChecks';
export * from './allocateGapMiles';
export * from './dueDate';
export * from './fuelPurchases';
