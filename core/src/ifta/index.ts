export * from './computeReturn';
export * from './returnChecks';
