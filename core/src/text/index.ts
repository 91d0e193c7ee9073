export * from './addPresetNotes';
export * from './listDistinctTexts';
export * from './parseDecimal';
export * from './toSafeFileName';
export * from './translatePresetNote';
