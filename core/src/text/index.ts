export * from './addPresetNotes';
export * from './listDistinctTexts';
export * from './parseDecimal';
export * from './translatePresetNote';
