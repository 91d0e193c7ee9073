import { companyRoutes, getFullName, joinDetails } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, QueryView, ScreenLayout } from '../../src/components/common';
import { ManagerSheet } from '../../src/components/company/ManagerSheet';
import { NewInviteSheet } from '../../src/components/invites/NewInviteSheet';
import { useAccount } from '../../src/hooks/useAccount';
import { useServerQuery } from '../../src/hooks/useServerQuery';

export default function ManagersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(companyRoutes.listManagers, {});
  const ownId = useAccount().user.id;
  const [openId, setOpenId] = useState<string | null>(null);
  const openManager = query.data?.managers.find(({ id }) => id === openId);
  const [isInviting, setIsInviting] = useState(false);
  return (
    <ScreenLayout
      title={t('company.managers')}
      onRefresh={query.refetch}
      footer={<Button label={t('company.inviteManager')} onPress={() => setIsInviting(true)} />}
    >
      <QueryView query={query}>
        {({ managers }) => (
          <ListCard>
            {managers.map((user) => (
              <ListRow
                key={user.id}
                icon="person-circle-outline"
                title={getFullName(user)}
                detail={joinDetails(
                  user.active ? t(`roles.${user.role}`) : t('drivers.deactivated'),
                  user.active && t(`access.${user.accessLevel}.title`),
                  user.email,
                )}
                onPress={user.id === ownId || user.isDeleted ? undefined : () => setOpenId(user.id)}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {openManager && <ManagerSheet manager={openManager} onClose={() => setOpenId(null)} />}
      {isInviting && <NewInviteSheet initialRole="manager" onClose={() => setIsInviting(false)} />}
    </ScreenLayout>
  );
}
