import {
  dutyLogRoutes,
  getDayInterval,
  getLogDate,
  logEditRoutes,
  type DutyEvent,
  type EditIntent,
  type Interval,
  type User,
} from '@dutyline/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen, showToast } from '../../../../src/components/common';
import { ViewedDriver } from '../../../../src/components/drivers/ViewedDriver';
import type { EditTarget } from '../../../../src/components/log-edits/editTarget';
import { LogEditForm } from '../../../../src/components/log-edits/LogEditForm';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useLogDate } from '../../../../src/hooks/useLogDate';
import { useLogSettings } from '../../../../src/hooks/useLogSettings';
import { useMutationSender, useRequestSender } from '../../../../src/hooks/useServerQuery';
import { useServices } from '../../../../src/hooks/useServices';
import { readPreviewEvents } from '../../../../src/lib/log-edits/recordLogEdit';

function EditProposal({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const { adapters, clock } = useServices();
  const { user } = useAccount();
  const settings = useLogSettings();
  const sendRequest = useRequestSender();
  const sendMutation = useMutationSender();
  const [date] = useLogDate();
  const { id: driverId, ...target } = useLocalSearchParams<EditTarget & { id: string }>();
  const [requestId] = useState(adapters.createUuid);

  const readInterval = ({ startMs, endMs }: Interval): Promise<{ events: DutyEvent[] }> =>
    sendRequest(dutyLogRoutes.listEvents, {
      params: { id: driverId },
      query: { firstDate: getLogDate(startMs, settings), lastDate: getLogDate(endMs, settings) },
    });
  const query = useQuery({
    queryKey: ['proposalEvents', user.id, driverId, date],
    queryFn: () => readPreviewEvents(getDayInterval(date, settings), clock.now(), readInterval),
    gcTime: 0,
  });

  const proposeEdit = async (intent: EditIntent): Promise<void> => {
    await sendMutation(logEditRoutes.propose, { body: { id: requestId, driverId, intent } });
    showToast(t('edits.propose.sent'));
  };

  return (
    <QueryScreen title={t('edits.changeTitle')} query={query}>
      {(events) => (
        <LogEditForm mode="propose" driver={driver} events={events} date={date} target={target} onSave={proposeEdit} />
      )}
    </QueryScreen>
  );
}

export default function ProposeEditScreen(): ReactNode {
  return <ViewedDriver>{(driver) => <EditProposal driver={driver} />}</ViewedDriver>;
}
