import { dateRangeSchema, type DateRange } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from './DateTimeFields';
import { FieldPair } from './Row';

export function DateRangeFields({
  range,
  isUnlimited = false,
  onChange,
}: {
  range: DateRange;
  /** By default, the range is at most as long as a log request's. */
  isUnlimited?: boolean;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isValid = isUnlimited ? range.firstDate <= range.lastDate : dateRangeSchema.safeParse(range).success;
  const errorCode = isUnlimited ? 'end_before_start' : 'invalid_date_range';
  return (
    <FieldPair>
      <DateField
        label={t('exports.from')}
        date={range.firstDate}
        onChange={(firstDate) => onChange({ ...range, firstDate })}
      />
      <DateField
        label={t('exports.to')}
        date={range.lastDate}
        errorCode={isValid ? undefined : errorCode}
        onChange={(lastDate) => onChange({ ...range, lastDate })}
      />
    </FieldPair>
  );
}
