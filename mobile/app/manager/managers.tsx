import { companyRoutes, getFullName } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, QueryView, ScreenLayout } from '../../src/components/common';
import { ActivationButton } from '../../src/components/drivers/ActivationButton';
import { NewInviteSheet } from '../../src/components/invites/NewInviteSheet';
import { useServerQuery } from '../../src/hooks/useServerQuery';
import { joinDetails } from '../../src/utils/formatters';

export default function ManagersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(companyRoutes.listManagers, {});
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
                detail={joinDetails(user.active ? t(`roles.${user.role}`) : t('drivers.deactivated'), user.email)}
              >
                <ActivationButton user={user} />
              </ListRow>
            ))}
          </ListCard>
        )}
      </QueryView>
      {isInviting && <NewInviteSheet initialRole="manager" onClose={() => setIsInviting(false)} />}
    </ScreenLayout>
  );
}
