import { roundUpToHour } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { DateTimeField, ListCard, SwitchRow } from '../common';

interface OptionalTimeFieldProps {
  title: string;
  label: string;
  dateLabel: string;
  valueMs: number | null;
  /** How far ahead the time is when the user turns it on. */
  initialLeadMs: number;
  onChange: (valueMs: number | null) => void;
}

export function OptionalTimeField({
  title,
  valueMs,
  initialLeadMs,
  onChange,
  ...labels
}: OptionalTimeFieldProps): ReactNode {
  const { clock } = useServices();
  return (
    <>
      <ListCard>
        <SwitchRow
          title={title}
          value={valueMs !== null}
          onChange={(isOn) => onChange(isOn ? roundUpToHour(clock.now() + initialLeadMs) : null)}
        />
      </ListCard>
      {valueMs !== null && <DateTimeField {...labels} valueMs={valueMs} onSelect={onChange} />}
    </>
  );
}
