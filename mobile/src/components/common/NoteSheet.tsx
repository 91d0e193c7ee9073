import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PresetChips } from './ChipRow';
import { FormSheet } from './FormLayouts';
import { FormTextField } from './TextField';

interface NoteSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  noteSchema: z.ZodType<string, string>;
  initialNote?: string;
  presets?: string[];
  /** The sheet closes when it succeeds. */
  onSubmit: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** A sheet for an action that takes one line of text. */
export function NoteSheet({
  label,
  noteSchema,
  initialNote = '',
  presets,
  onSubmit,
  children,
  ...sheet
}: NoteSheetProps): ReactNode {
  const form = useSchemaForm({
    schema: z.object({ note: noteSchema }),
    defaultValues: { note: initialNote },
    onSubmit: ({ note }) => onSubmit(note).then(sheet.onClose),
  });
  return (
    <FormSheet {...sheet} form={form}>
      {children}
      <FormTextField control={form.control} name="note" label={label} />
      {presets && (
        <PresetChips presets={presets} onSelect={(preset) => form.setValue('note', preset, { shouldValidate: true })} />
      )}
    </FormSheet>
  );
}
