export * from './HarshBrakeDetector';
export * from './excursions';
