import {
  dutyLogRoutes,
  getDayInterval,
  getLogDate,
  logEditRoutes,
  type DutyEvent,
  type EditIntent,
  type Interval,
} from '@dutyline/core';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen, showToast } from '../../../../src/components/common';
import type { EditTarget } from '../../../../src/components/log-edits/editTarget';
import { LogEditForm } from '../../../../src/components/log-edits/LogEditForm';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useFleet } from '../../../../src/hooks/useCompanyState';
import { useLogDate } from '../../../../src/hooks/useLogDate';
import { useMutationSender, useRequestSender } from '../../../../src/hooks/useServerQuery';
import { useServices } from '../../../../src/hooks/useServices';
import { readPreviewEvents } from '../../../../src/lib/log-edits/recordLogEdit';

export default function ProposeEditScreen(): ReactNode {
  const { t } = useTranslation();
  const { adapters, clock } = useServices();
  const { user, company } = useAccount();
  const { drivers } = useFleet();
  const sendRequest = useRequestSender();
  const sendMutation = useMutationSender();
  const [date] = useLogDate();
  const { id: driverId, ...target } = useLocalSearchParams<EditTarget & { id: string }>();
  const [requestId] = useState(adapters.createUuid);
  const driver = drivers.find(({ id }) => id === driverId);

  const readInterval = ({ startMs, endMs }: Interval): Promise<{ events: DutyEvent[] }> =>
    sendRequest(dutyLogRoutes.listEvents, {
      params: { id: driverId },
      query: { firstDate: getLogDate(startMs, company.timezone), lastDate: getLogDate(endMs, company.timezone) },
    });
  const query = useQuery({
    queryKey: ['proposalEvents', user.id, driverId, date],
    queryFn: () => readPreviewEvents(getDayInterval(date, company.timezone), clock.now(), readInterval),
    gcTime: 0,
  });

  const proposeEdit = async (intent: EditIntent): Promise<void> => {
    await sendMutation(logEditRoutes.propose, { body: { id: requestId, driverId, intent } });
    showToast(t('edits.propose.sent'));
  };

  if (!driver) return <Redirect href="/" />;
  return (
    <QueryScreen title={t('edits.changeTitle')} query={query}>
      {(events) => (
        <LogEditForm mode="propose" driver={driver} events={events} date={date} target={target} onSave={proposeEdit} />
      )}
    </QueryScreen>
  );
}
