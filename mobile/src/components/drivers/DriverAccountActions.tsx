import { companyRoutes, getFullName, type RouteResponse, type User } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useMutationSender } from '../../hooks/useServerQuery';
import { ProfileSheet } from '../account/ProfileSheet';
import { AppText, Button, Card, ErrorNotice, LinkRow, ListCard, ListRow, ModalSheet } from '../common';
import { formatInviteCode } from '../invites/InviteCodeSheet';

function ResetCodeSheet({ driver, onClose }: { driver: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const [resetCode, setResetCode] = useState<RouteResponse<typeof companyRoutes.issueResetCode> | null>(null);
  const issuing = useAsyncAction(async () =>
    setResetCode(await sendMutation(companyRoutes.issueResetCode, { params: driver, body: {} })),
  );
  const footer = resetCode ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <Button label={t('invites.create')} isBusy={issuing.isRunning} onPress={issuing.run} />
  );

  return (
    <ModalSheet title={t('password.issueCode')} footer={footer} onClose={onClose}>
      <AppText>{t('password.issueText', { name: driver.firstName, email: driver.email })}</AppText>
      {resetCode && (
        <Card>
          <AppText variant="total" isCentered selectable>
            {formatInviteCode(resetCode.code)}
          </AppText>
          <AppText variant="detail" isCentered>
            {t('invites.expires', { time: formatter.formatDateTime(resetCode.expiresAt) })}
          </AppText>
        </Card>
      )}
      <ErrorNotice error={issuing.error} />
    </ModalSheet>
  );
}

export function DriverAccountActions({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'identity' | 'resetCode' | null>(null);
  const closeSheet = (): void => setSheet(null);
  if (driver.isDeleted) return null;
  return (
    <>
      <ListCard>
        <ListRow icon="person-outline" title={t('settings.profile')} onPress={() => setSheet('identity')} />
        {driver.active && driver.role === 'driver' && (
          <ListRow icon="key-outline" title={t('password.issueCode')} onPress={() => setSheet('resetCode')} />
        )}
        <LinkRow
          icon="phone-portrait-outline"
          title={t('activity.title')}
          href={{ pathname: '/account-activity', params: { userId: driver.id, name: getFullName(driver) } }}
        />
      </ListCard>
      {sheet === 'identity' && <ProfileSheet user={driver} onClose={closeSheet} />}
      {sheet === 'resetCode' && <ResetCodeSheet driver={driver} onClose={closeSheet} />}
    </>
  );
}
