export * from './parseDecimal';
export * from './translatePresetNote';
export * from './listDistinctTexts';
