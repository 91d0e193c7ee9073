import { ASSUMED_SPEED_MPH, dispatchRoute, Formatter, messageRoutes, type DispatchCandidate } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanCall } from '../../hooks/useAccess';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNames } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { sendMessages } from '../../lib/messages/messageActions';
import { AppText, Card, ErrorNotice, PagedRecordList } from '../common';
import { CandidatePlanSheet } from './CandidatePlanSheet';
import { CandidateRow } from './CandidateRow';
import { buildLoadRequest, describeLoad, type LoadDetails } from './loadForm';

export function CandidateList({ load }: { load: LoadDetails }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const settings = useLogSettings();
  const { user } = useAccount();
  const { findDriver } = useNames();
  const canCall = useCanCall();
  const canSend = canCall(messageRoutes.send);
  const [milesByDriverId, setMilesByDriverId] = useState<Record<string, number>>({});
  const [sentDriverIds, setSentDriverIds] = useState<string[]>([]);
  const [openCandidate, setOpenCandidate] = useState<DispatchCandidate | null>(null);
  const typedEmptyMiles = Object.entries(milesByDriverId).map(([driverId, miles]) => ({ driverId, miles }));
  const query = usePagedServerQuery(dispatchRoute, (offset) => ({
    body: { ...buildLoadRequest(load), typedEmptyMiles, offset },
  }));

  const sending = useAsyncAction(async (driverId: string) => {
    const driverT = services.i18n.getFixedT(findDriver(driverId)?.language ?? 'en');
    await sendMessages(services, user, [driverId], {
      kind: 'load',
      text: describeLoad(load, { t: driverT, formatter: new Formatter(driverT, settings) }),
    });
    setSentDriverIds([...sentDriverIds, driverId]);
  });
  return (
    <>
      <ErrorNotice error={sending.error} />
      <PagedRecordList
        query={query}
        header={
          <Card>
            <AppText>{describeLoad(load, { t, formatter })}</AppText>
            <AppText variant="detail">{t('dispatch.method', { speedMph: ASSUMED_SPEED_MPH })}</AppText>
          </Card>
        }
        getKey={({ driverId }) => driverId}
        renderRow={(candidate) => (
          <CandidateRow
            candidate={candidate}
            isSent={sentDriverIds.includes(candidate.driverId)}
            onOpenPlan={() => setOpenCandidate(candidate)}
            onSend={canSend && candidate.driverId !== user.id ? () => sending.run(candidate.driverId) : undefined}
          />
        )}
        emptyState={{ icon: 'people-outline', title: t('drivers.empty') }}
      />
      {openCandidate && (
        <CandidatePlanSheet
          candidate={openCandidate}
          onChangeMiles={(miles) => setMilesByDriverId({ ...milesByDriverId, [openCandidate.driverId]: miles })}
          onClose={() => setOpenCandidate(null)}
        />
      )}
    </>
  );
}
