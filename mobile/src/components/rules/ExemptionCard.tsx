import {
  annotationSchema,
  findExemptionRefusal,
  findOpenClaim,
  type ClaimableExemption,
  type DutyEvent,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { describeEmergency } from '../../lib/duty-log/ruleTexts';
import { endExemption, startExemption } from '../../lib/duty-tracking/ruleActions';
import { AppText, Button, Card, ConfirmSheet, NoteSheet, Notice } from '../common';
import { EntryGuard } from '../status/EntryGuard';

export function ExemptionCard({
  exemption,
  events,
}: {
  exemption: ClaimableExemption;
  events: DutyEvent[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const account = useAccount();
  const settings = useLogSettings();
  const nowMs = useNow();
  const [action, setAction] = useState<'start' | 'end' | null>(null);
  const closeSheet = (): void => setAction(null);
  const claim = findOpenClaim(events, settings, exemption, nowMs);
  const refusal = findExemptionRefusal(events, exemption, settings, nowMs);
  const { emergency } = account.user;
  const name = t(`exemptions.${exemption}.title`);

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {name}
      </AppText>
      <AppText variant="detail">{t(`exemptions.${exemption}.text`)}</AppText>
      {exemption === 'EMERGENCY' && emergency && <AppText>{describeEmergency(t, formatter, emergency)}</AppText>}
      {claim && (
        <>
          <Notice
            tone="success"
            title={t('exemptions.since', { time: formatter.formatDateTime(claim.startMs) })}
            text={claim.event.note}
          />
          <Button variant="secondary" label={t('exemptions.end', { name })} onPress={() => setAction('end')} />
        </>
      )}
      {!claim && refusal && <Notice text={t(`errors.${refusal}`)} />}
      {!claim && !refusal && (
        <Button variant="secondary" label={t('exemptions.start', { name })} onPress={() => setAction('start')} />
      )}
      {action && (
        <EntryGuard onCancel={closeSheet}>
          {action === 'start' ? (
            <NoteSheet
              title={name}
              label={t('exemptions.note')}
              submitLabel={t('exemptions.confirmStart')}
              noteSchema={annotationSchema}
              onSubmit={(note) => startExemption(services, account, exemption, note)}
              onClose={closeSheet}
            >
              <AppText>{t('exemptions.startText')}</AppText>
            </NoteSheet>
          ) : (
            <ConfirmSheet
              title={name}
              text={t('exemptions.endText')}
              confirmLabel={t('exemptions.confirmEnd')}
              onConfirm={() => endExemption(services, account, exemption)}
              onClose={closeSheet}
            />
          )}
        </EntryGuard>
      )}
    </Card>
  );
}
