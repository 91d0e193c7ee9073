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
  const allDriverIds = drivers.map(({ id }) => id);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // A selected driver can be deactivated while the message is written.
  const driverIds = allDriverIds.filter((id) => selectedIds.includes(id));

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
              onChange={(isOn) => setSelectedIds(isOn ? allDriverIds : [])}
            />
          </ListCard>
        }
        items={drivers}
        getKey={({ id }) => id}
        renderRow={(driver) => (
          <SwitchRow
            title={getFullName(driver)}
            value={driverIds.includes(driver.id)}
            onChange={(isOn) => setSelectedIds(setMembership(driverIds, driver.id, isOn))}
          />
        )}
        emptyState={{ icon: 'people-outline', title: t('drivers.empty') }}
      />
    </MessageForm>
  );
}
