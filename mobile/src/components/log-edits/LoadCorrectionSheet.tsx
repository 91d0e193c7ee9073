import {
  buildDailyLog,
  getDayLoad,
  listMissingLoadFields,
  loadCorrectionSchema,
  MINUTE_MS,
  type DailyLog,
  type DutyEvent,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { correctDayLoad } from '../../lib/duty-tracking/driverActions';
import { Button, FormSheet, FormTextField, Notice } from '../common';
import { EntryGuard } from '../status/EntryGuard';
import { LoadFields } from '../vehicles/LoadFields';

export function LoadCorrectionSheet({ log, onClose }: { log: DailyLog; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const account = useAccount();
  const { trailerNumbers, shippingDocuments } = getDayLoad(log);
  const form = useSchemaForm({
    schema: loadCorrectionSchema,
    defaultValues: {
      trailerNumbers: trailerNumbers.join(' '),
      shippingDocument: shippingDocuments.join(', '),
      note: '',
    },
    onSubmit: (correction) => correctDayLoad(services, account, log.date, correction).then(onClose),
  });

  return (
    <EntryGuard onCancel={onClose}>
      <FormSheet
        title={t('equipment.loadOf', { date: formatter.formatDate(log.date) })}
        form={form}
        submitLabel={t('common.save')}
        onClose={onClose}
      >
        <LoadFields control={form.control} />
        <FormTextField control={form.control} name="note" label={t('edits.annotation')} />
      </FormSheet>
    </EntryGuard>
  );
}

/** Renders nothing unless a past day has driving without a trailer or a shipping document. */
export function IncompleteLoadNotice({ events, date }: { events: DutyEvent[]; date: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const log = buildDailyLog(events, date, useLogSettings(), nowMs);
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (nowMs < log.endMs || listMissingLoadFields(log).length === 0) return null;

  return (
    <Notice tone="warning" text={t('equipment.incomplete', { date: formatter.formatDate(date) })}>
      <Button variant="secondary" label={t('equipment.correct')} onPress={() => setIsCorrecting(true)} />
      {isCorrecting && <LoadCorrectionSheet log={log} onClose={() => setIsCorrecting(false)} />}
    </Notice>
  );
}
