export * from './estimateDrivingMs';
export * from './listStops';
export * from './shipmentPeriods';
export * from './stopPeriods';
