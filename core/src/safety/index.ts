export * from './HarshBrakeDetector';
export * from './excursions';
export * from './ReadingSummarizer';
