import { getUtcOffsetMinutes, MINUTE_MS, toTimestamp } from '@dutyline/core';
import type { DateTimePickerProps } from '@dutyline/mobile/src/adapters/types';
import { FormSheet, FormTextField } from '@dutyline/mobile/src/components/common';
import { useSchemaForm } from '@dutyline/mobile/src/hooks/useSchemaForm';
import type { ReactNode } from 'react';
import { z } from 'zod';

const schema = z.object({ date: z.iso.date(), time: z.iso.time({ precision: -1 }) });

/** A text field in place of the system picker, which a browser does not have. */
export function DateTimePickerStandIn({
  mode,
  title,
  valueMs,
  maximumMs = Infinity,
  timezone,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactNode {
  const getOffsetMs = (atMs: number): number => getUtcOffsetMinutes(atMs, timezone) * MINUTE_MS;
  const localTimestamp = toTimestamp(valueMs + getOffsetMs(valueMs));
  const form = useSchemaForm({
    schema,
    defaultValues: { date: localTimestamp.slice(0, 10), time: localTimestamp.slice(11, 16) },
    async onSubmit({ date, time }) {
      const localMs = Date.parse(`${date}T${time}Z`);
      onClose();
      onSelect(Math.min(maximumMs, localMs - getOffsetMs(localMs - getOffsetMs(localMs))));
    },
  });
  return (
    <FormSheet title={title} form={form} submitLabel="Set" onClose={onClose}>
      <FormTextField control={form.control} name={mode} label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:MM'} />
    </FormSheet>
  );
}
