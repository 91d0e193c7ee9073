import { getDayStartMs, getLogDate, MINUTE_MS } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { DateTimePickerProps } from '../../adapters/types';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { FULL_DATE } from '../../utils/formatters';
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
  const { timezone } = useAccount().company;
  const [isOpen, setIsOpen] = useState(false);
  const isDate = picker.mode === 'date';
  const date = formatter.getLogDate(picker.valueMs);
  const isThisYear = date.slice(0, 4) === useToday().slice(0, 4);
  const text = isDate
    ? formatter.formatDate(date, isThisYear ? undefined : FULL_DATE)
    : formatter.formatTime(picker.valueMs);

  return (
    <>
      <ValueField
        label={label}
        text={isEmpty ? undefined : text}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        errorCode={errorCode}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateTimePicker {...picker} title={label} timezone={timezone} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Picks a date up to today. */
export function DateField({
  date,
  initialDate,
  onChange,
  ...field
}: {
  label: string;
  errorCode?: string;
  date: string;
  /** Where the picker opens while `date` is empty. */
  initialDate?: string;
  onChange: (date: string) => void;
}): ReactNode {
  const { timezone } = useAccount().company;
  const today = useToday();
  return (
    <PickerField
      {...field}
      mode="date"
      isEmpty={date === ''}
      valueMs={getDayStartMs(date || initialDate || today, timezone)}
      maximumMs={useNow(MINUTE_MS)}
      onSelect={(valueMs) => onChange(getLogDate(valueMs, timezone))}
    />
  );
}

/** Picks an instant in the company's time zone. */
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
}: FormFieldProps<Values, Output> & { label: string; initialDate?: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <DateField {...props} date={field.value} errorCode={fieldState.error?.message} onChange={field.onChange} />;
}
