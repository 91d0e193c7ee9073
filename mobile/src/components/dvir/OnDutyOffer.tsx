import { isRestStatus, type Dvir } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogEvaluation, useRecentLog } from '../../hooks/useDriverLog';
import { Button, Notice } from '../common';
import { StatusSheet } from '../status/StatusSheet';

/** 49 CFR 395.2: inspecting a vehicle is on-duty time. It renders nothing for a driver who is on duty. */
export function OnDutyOffer({ type }: Pick<Dvir, 'type'>): ReactNode {
  const { t } = useTranslation();
  const log = useRecentLog().data;
  const status = useLogEvaluation(log?.events ?? []).currentEvent?.status ?? 'OFF';
  const [isOpen, setIsOpen] = useState(false);
  const isOffDuty = isRestStatus(status);
  if (!log || !isOffDuty) return null;
  return (
    <Notice tone="warning" icon="time-outline" text={t('dvir.offDuty')}>
      <Button variant="secondary" label={t('status.actions.ON')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <StatusSheet
          initialStatus="ON"
          initialNote={t(`status.presets.${type}Trip`)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Notice>
  );
}
