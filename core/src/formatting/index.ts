export * from './Formatter';
export * from './joinTexts';
