export * from './arrays';
export * from './objects';
