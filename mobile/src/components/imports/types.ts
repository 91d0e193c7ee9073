import type { ImportKind, ImportOptions, ImportPreview } from '@dutyline/core';

export interface ImportQuestionProps {
  kind: ImportKind;
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}
