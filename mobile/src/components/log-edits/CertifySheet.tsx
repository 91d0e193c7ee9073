import { getDateRangeInterval } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDriverLog } from '../../hooks/useDriverLog';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogToday } from '../../hooks/useLogDate';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useServices } from '../../hooks/useServices';
import { certifyDates } from '../../lib/duty-tracking/driverActions';
import { AppText, Button, Column, ErrorNotice, ModalSheet, Notice, QueryView, Row } from '../common';
import { DayGrid } from '../grid/GridCard';
import { EntryGuard } from '../status/EntryGuard';
import { IncompleteLoadNotice } from './LoadCorrectionSheet';

interface CertifySheetProps {
  /** In order. */
  dates: string[];
  reason?: string;
  /** Defaults to `onClose`. */
  onCertified?: () => void;
  onClose: () => void;
}

/** The statement and the two answers of 49 CFR 395 Appendix A 4.3.2.3. */
export function CertifySheet({ dates, reason, onClose, onCertified = onClose }: CertifySheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const account = useAccount();
  const today = useLogToday();
  const log = useDriverLog(getDateRangeInterval(dates[0] ?? today, dates.at(-1) ?? today, useLogSettings()));
  const certification = useAsyncAction(() => certifyDates(services, account, dates).then(onCertified));

  const footer = (
    <>
      <ErrorNotice error={certification.error} />
      <AppText variant="emphasis">{t('certification.statement')}</AppText>
      {i18n.language !== 'en' && <AppText variant="axis">{t('certification.statement', { lng: 'en' })}</AppText>}
      <Row>
        <Button grows variant="secondary" label={t('certification.notReady')} onPress={onClose} />
        <Button grows label={t('certification.agree')} isBusy={certification.isRunning} onPress={certification.run} />
      </Row>
    </>
  );

  return (
    <EntryGuard onCancel={onClose}>
      <ModalSheet title={t('certification.title', { count: dates.length })} onClose={onClose} footer={footer}>
        {reason !== undefined && <Notice text={reason} />}
        <QueryView query={log}>
          {({ events }) =>
            dates.map((date) => (
              <Column key={date} gap="sm">
                <DayGrid title={formatter.formatDate(date)} events={events} date={date} />
                <IncompleteLoadNotice events={events} date={date} />
              </Column>
            ))
          }
        </QueryView>
      </ModalSheet>
    </EntryGuard>
  );
}
