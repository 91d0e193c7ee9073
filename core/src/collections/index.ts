export * from './arrays';
export * from './getOrCreate';
export * from './objects';
