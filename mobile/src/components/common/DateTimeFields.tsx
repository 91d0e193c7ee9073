import { FULL_DATE, getDayStartMs, HOUR_MS, MINUTE_MS } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { DateTimePickerProps } from '../../adapters/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useTimezone } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { FieldPair } from './Row';
import { ValueField, type FormFieldProps } from './TextField';

interface PickerFieldProps extends Pick<DateTimePickerProps, 'mode' | 'valueMs' | 'maximumMs' | 'onSelect'> {
  label: string;
  errorCode?: string;
  /** Nothing is chosen yet, and `valueMs` is only where the picker opens. */
  isEmpty?: boolean;
}

function PickerField({ label, errorCode, isEmpty, ...picker }: PickerFieldProps): ReactNode {
  const formatter = useFormatter();
  const { DateTimePicker } = useServices().adapters;
  const timezone = formatter.getTimezone(picker.valueMs);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = picker.mode === 'date';
  const date = formatter.getCalendarDate(picker.valueMs);
  const isThisYear = date.slice(0, 4) === useToday().slice(0, 4);
  const text = isDate
    ? formatter.formatDate(date, isThisYear ? undefined : FULL_DATE)
    : formatter.formatTimeWithoutZone(picker.valueMs);
  const zoneLabel = isDate ? undefined : formatter.findZoneLabel(picker.valueMs);

  return (
    <>
      <ValueField
        label={zoneLabel ? `${label} (${zoneLabel})` : label}
        text={isEmpty ? undefined : text}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        errorCode={errorCode}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateTimePicker {...picker} title={label} timezone={timezone} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Returns where a date picker opens. Noon has the same date in the zone of every terminal. */
function getNoonMs(date: string, timezone: string, maximumMs: number): number {
  return Math.min(maximumMs, getDayStartMs(date, timezone) + 12 * HOUR_MS);
}

/** Picks a date, by default up to today. */
export function DateField({
  date,
  initialDate,
  allowsFuture,
  onChange,
  ...field
}: {
  label: string;
  errorCode?: string;
  date: string;
  /** Where the picker opens while `date` is empty. */
  initialDate?: string;
  allowsFuture?: boolean;
  onChange: (date: string) => void;
}): ReactNode {
  const timezone = useTimezone();
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const today = useToday();
  return (
    <PickerField
      {...field}
      mode="date"
      isEmpty={date === ''}
      valueMs={getNoonMs(date || initialDate || today, timezone, allowsFuture ? Infinity : nowMs)}
      maximumMs={allowsFuture ? undefined : nowMs}
      onSelect={(valueMs) => onChange(formatter.getCalendarDate(valueMs))}
    />
  );
}

/** Picks an instant in the home terminal's time zone. */
export function DateTimeField({
  label,
  dateLabel,
  errorCode,
  maximumMs,
  ...picker
}: Omit<PickerFieldProps, 'mode'> & { dateLabel: string }): ReactNode {
  return (
    <FieldPair>
      <PickerField {...picker} mode="time" label={label} errorCode={errorCode} />
      <PickerField {...picker} mode="date" label={dateLabel} maximumMs={maximumMs} />
    </FieldPair>
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & { label: string; initialDate?: string; allowsFuture?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...props} date={field.value ?? ''} errorCode={fieldState.error?.message} onChange={field.onChange} />
  );
}
