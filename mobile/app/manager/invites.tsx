import { inviteRoutes, joinDetails, type Invite } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, QueryView, RecordList, ScreenLayout } from '../../src/components/common';
import { formatInviteCode, InviteCodeSheet } from '../../src/components/invites/InviteCodeSheet';
import { NewInviteSheet } from '../../src/components/invites/NewInviteSheet';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServerQuery } from '../../src/hooks/useServerQuery';

export default function InvitesScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useServerQuery(inviteRoutes.list, {});
  const [isInviting, setIsInviting] = useState(false);
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);
  return (
    <ScreenLayout
      scrolls={false}
      title={t('invites.title')}
      footer={<Button label={t('invites.new')} onPress={() => setIsInviting(true)} />}
    >
      <QueryView query={query}>
        {({ invites }) => (
          <RecordList
            items={invites}
            getKey={(invite) => invite.id}
            renderRow={(invite) => (
              <ListRow
                icon="ticket-outline"
                title={joinDetails(formatInviteCode(invite.code), invite.inviteeName)}
                detail={joinDetails(
                  t(`roles.${invite.role}`),
                  invite.role === 'manager' && t(`access.${invite.accessLevel}.title`),
                  invite.authorName && t('editRequests.from', { name: invite.authorName }),
                  invite.emailState && t(`invites.emailStates.${invite.emailState}`, { email: invite.invitee?.email }),
                  t('invites.expires', { time: formatter.formatDateTime(invite.expiresAt) }),
                )}
                onPress={() => setOpenInvite(invite)}
              />
            )}
            emptyState={{ icon: 'ticket-outline', title: t('invites.empty'), text: t('invites.explanation') }}
            footer={
              <Button
                variant="link"
                icon="download-outline"
                label={t('imports.kinds.drivers.title')}
                onPress={() => router.push('/manager/imports/drivers')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {isInviting && <NewInviteSheet initialRole="driver" onClose={() => setIsInviting(false)} />}
      {openInvite && <InviteCodeSheet invite={openInvite} onClose={() => setOpenInvite(null)} />}
    </ScreenLayout>
  );
}
