import { joinDetails, type SafetyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useMediaSource } from '../../hooks/useMedia';
import { useNames } from '../../hooks/useNames';
import { useServices } from '../../hooks/useServices';
import { AppText, ListCard, ListRow, Notice, QueryView, ValueRow } from '../common';
import { SafetyStateBadge } from './SafetyEventRow';

function Clip({ clipKey }: { clipKey: string }): ReactNode {
  const { VideoPlayer } = useServices().adapters;
  return <QueryView query={useMediaSource(clipKey)}>{(source) => <VideoPlayer source={source} />}</QueryView>;
}

export function SafetyEventDetails({ event }: { event: SafetyEvent }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getUnitNumber } = useNames();
  const { clipKey, hasClip, speedMph, notes } = event;

  return (
    <>
      {clipKey && hasClip ? (
        <Clip clipKey={clipKey} />
      ) : (
        <Notice icon="videocam-off-outline" text={t(clipKey ? 'safety.clipPending' : 'safety.noClip')} />
      )}
      <ListCard>
        <ListRow
          title={t(`safety.types.${event.type}`)}
          detail={formatter.formatDateTime(event.at)}
          trailing={<SafetyStateBadge state={event.state} />}
        />
        <ValueRow label={t('roles.driver')} value={getDriverName(event.driverId)} />
        <ValueRow label={t('equipment.truck')} value={getUnitNumber(event.vehicleId)} />
        <ValueRow label={t('safety.near')} value={event.town ?? t('pairing.notReported')} />
        <ValueRow
          label={t('safety.speed')}
          value={speedMph === null ? t('pairing.notReported') : t('format.mph', { value: Math.round(speedMph) })}
        />
      </ListCard>
      {notes.map(({ kind, authorName, writtenAt, text }, index) => (
        <Notice
          key={index}
          icon={kind === 'coaching' ? 'school-outline' : 'chatbubble-outline'}
          title={t(kind === 'coaching' ? 'safety.coachingNote' : 'safety.driverComment')}
          text={text}
        >
          {writtenAt && (
            <AppText variant="detail">{joinDetails(authorName, formatter.formatDateTime(writtenAt))}</AppText>
          )}
        </Notice>
      ))}
    </>
  );
}
