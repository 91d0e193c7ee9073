import {
  annotationSchema,
  EXCEPTION_EXTENSION_MS,
  findExceptionRefusal,
  HOS_EXCEPTIONS,
  HOUR_MS,
  joinLines,
  listClocks,
  type DutyEvent,
  type HosException,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, NoteSheet, Notice, QueryView, ScreenLayout } from '../../src/components/common';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useAccount } from '../../src/hooks/useAccount';
import { useLogEvaluation, useRecentLog } from '../../src/hooks/useDriverLog';
import { useLogSettings } from '../../src/hooks/useLogSettings';
import { useNow } from '../../src/hooks/useNow';
import { useServices } from '../../src/hooks/useServices';
import { claimException } from '../../src/lib/duty-tracking/ruleActions';

const PRESETS = { ADVERSE_CONDITIONS: ['snow', 'fog', 'closure'], SIXTEEN_HOUR: ['delay'] } as const;

function ExceptionCard({ exception, events }: { exception: HosException; events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const [isClaiming, setIsClaiming] = useState(false);
  const refusal = findExceptionRefusal(events, exception, useLogSettings(), useNow());
  const title = t(`exceptions.${exception}.title`);
  const { extendedClocks, limitMs } = useLogEvaluation(events).usage.rules.ruleSet;
  const extendedLimits = listClocks(limitMs)
    .filter(({ clock }) => extendedClocks[exception]?.includes(clock))
    .map(({ clock, durationMs }) =>
      t('exceptions.extendedLimit', {
        name: t(`hos.clockTitles.${clock}`),
        hours: (durationMs + EXCEPTION_EXTENSION_MS) / HOUR_MS,
      }),
    );
  if (extendedLimits.length === 0) return <Notice title={title} text={t('exemptions.notInRuleSet')} />;

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText>{joinLines(...extendedLimits)}</AppText>
      <AppText variant="detail">{t(`exceptions.${exception}.conditions`)}</AppText>
      {refusal ? (
        <Notice tone={refusal === 'exception_already_claimed' ? 'success' : 'info'} text={t(`errors.${refusal}`)} />
      ) : (
        <Button variant="secondary" label={t(`exceptions.${exception}.claim`)} onPress={() => setIsClaiming(true)} />
      )}
      {isClaiming && (
        <EntryGuard onCancel={() => setIsClaiming(false)}>
          <NoteSheet
            title={title}
            label={t('exceptions.annotation')}
            submitLabel={t('exceptions.confirm')}
            noteSchema={annotationSchema}
            presets={PRESETS[exception].map((preset) => t(`exceptions.presets.${preset}`))}
            onSubmit={(note) => claimException(services, account, exception, note)}
            onClose={() => setIsClaiming(false)}
          >
            <AppText>{t('exceptions.consequence')}</AppText>
          </NoteSheet>
        </EntryGuard>
      )}
    </Card>
  );
}

export default function ExceptionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('exceptions.title')}>
      <QueryView query={useRecentLog()}>
        {({ events }) =>
          HOS_EXCEPTIONS.map((exception) => <ExceptionCard key={exception} exception={exception} events={events} />)
        }
      </QueryView>
    </ScreenLayout>
  );
}
