import { FULL_DATE, type LogImportPreview } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { ListCard, ListRow, ModalSheet, Notice, type ModalSheetProps } from '../common';

interface LogFileSheetProps extends Pick<ModalSheetProps, 'footer' | 'onClose'> {
  preview: LogImportPreview;
  children?: ReactNode;
}

/** Shows whose file it is, where it is from, and its days. */
export function LogFileSheet({
  preview: { driverId, source, days },
  children,
  ...sheet
}: LogFileSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ModalSheet {...sheet} title={useNames().getDriverName(driverId)}>
      <Notice tone="success" text={t('logImports.verified', source)} />
      {children}
      <ListCard>
        {[...days].reverse().map((day) => (
          <ListRow
            key={day.date}
            title={formatter.formatDate(day.date, FULL_DATE)}
            detail={day.isSkipped ? t('logImports.skipped') : formatter.formatDayHours(day)}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
