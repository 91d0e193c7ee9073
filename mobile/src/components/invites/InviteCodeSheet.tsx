import { inviteRoutes, joinDetails, type Invite } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { AppText, Button, Card, ConfirmSheet, ModalSheet, useFailureToast } from '../common';

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function InviteCodeSheet({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const formatter = useFormatter();
  const { adapters } = useServices();
  const { company } = useAccount();
  const sendMutation = useMutationSender();
  const [isRevoking, setIsRevoking] = useState(false);
  const code = formatInviteCode(invite.code);

  const revokeInvite = async (): Promise<void> => {
    await sendMutation(inviteRoutes.revoke, { params: { id: invite.id } });
    onClose();
  };
  const footer = (
    <>
      <Button
        icon="share-outline"
        label={t('invites.share')}
        onPress={() =>
          reportFailure(adapters.system.shareText(t('invites.message', { companyName: company.name, code })))
        }
      />
      <Button variant="link" label={t('invites.revoke')} onPress={() => setIsRevoking(true)} />
    </>
  );
  return (
    <ModalSheet title={t('auth.inviteCode')} onClose={onClose} footer={footer}>
      <Card>
        <AppText variant="total" selectable isCentered>
          {code}
        </AppText>
        <AppText variant="detail" isCentered>
          {joinDetails(
            invite.inviteeName,
            t(`roles.${invite.role}`),
            t('invites.expires', { time: formatter.formatDateTime(invite.expiresAt) }),
          )}
        </AppText>
      </Card>
      <AppText variant="detail">{t('invites.instructions')}</AppText>
      {isRevoking && (
        <ConfirmSheet
          title={t('invites.revokeTitle')}
          text={t('invites.revokeText', { code })}
          confirmLabel={t('invites.revoke')}
          isDestructive
          onConfirm={revokeInvite}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </ModalSheet>
  );
}
