import { dateRangeSchema, type DateRange } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from './DateTimeFields';
import { FieldPair } from './Row';

export function DateRangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const { t } = useTranslation();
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
        errorCode={dateRangeSchema.safeParse(range).error?.issues[0]?.message}
        onChange={(lastDate) => onChange({ ...range, lastDate })}
      />
    </FieldPair>
  );
}
