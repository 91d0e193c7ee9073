export * from './statusChange';
