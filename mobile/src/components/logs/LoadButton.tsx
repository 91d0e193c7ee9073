import type { DailyLog } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useLogToday } from '../../hooks/useLogDate';
import { BadgeButton } from '../common';
import { LoadCorrectionSheet } from '../log-edits/LoadCorrectionSheet';

/** Opens the correction of a past day's trailers and shipping document. */
export function LoadButton({ log }: { log: DailyLog }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (log.date >= useLogToday() || log.entries.length === 0) return null;
  return (
    <>
      <BadgeButton
        icon="cube-outline"
        color={COLOR.accent}
        label={t('equipment.load')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LoadCorrectionSheet log={log} onClose={() => setIsOpen(false)} />}
    </>
  );
}
