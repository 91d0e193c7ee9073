import { getFullName, RefusalError, setMembership } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, RecordList, showToast, SwitchRow } from '../../../src/components/common';
import { MessageForm } from '../../../src/components/messages/MessageForm';
import { useAccount } from '../../../src/hooks/useAccount';
import { useFleet } from '../../../src/hooks/useCompanyState';
import { navigateBack } from '../../../src/hooks/useDetailPane';
import { useServices } from '../../../src/hooks/useServices';
import { sendMessages, type MessageContent } from '../../../src/lib/messages/messageActions';

export default function NewMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const drivers = useFleet().drivers.filter(({ id, active }) => active && id !== user.id);
  const [driverIds, setDriverIds] = useState<string[]>([]);

  const sendToSelection = async (content: MessageContent): Promise<void> => {
    if (driverIds.length === 0) throw new RefusalError('recipient_required', 'driverIds must not be empty');
    await sendMessages(services, user, driverIds, content);
    if (driverIds.length === 1) return router.replace(`/manager/messages/${driverIds[0]}`);
    showToast(t('messages.queuedCount', { driverCount: driverIds.length }));
    navigateBack();
  };
  return (
    <MessageForm title={t('messages.new')} onSend={sendToSelection}>
      <RecordList
        header={
          <ListCard>
            <SwitchRow
              title={t('drivers.all')}
              detail={t('messages.broadcastText')}
              value={driverIds.length > 0 && driverIds.length === drivers.length}
              onChange={(isOn) => setDriverIds(isOn ? drivers.map(({ id }) => id) : [])}
            />
          </ListCard>
        }
        items={drivers}
        getKey={({ id }) => id}
        renderRow={(driver) => (
          <SwitchRow
            title={getFullName(driver)}
            value={driverIds.includes(driver.id)}
            onChange={(isOn) => setDriverIds(setMembership(driverIds, driver.id, isOn))}
          />
        )}
        emptyState={{ icon: 'people-outline', title: t('drivers.empty') }}
      />
    </MessageForm>
  );
}
