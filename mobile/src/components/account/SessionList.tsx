import { accountAccessRoutes, type UserSession } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useMutationSender, useServerQuery } from '../../hooks/useServerQuery';
import { Badge, BadgeButton, ConfirmSheet, ListCard, ListRow, QueryView } from '../common';

export function SessionList({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const query = useServerQuery(accountAccessRoutes.listSessions, { params: { id: userId }, query: {} });
  const [endingSession, setEndingSession] = useState<UserSession | null>(null);
  const getPhoneName = ({ phoneName }: UserSession): string => phoneName || t('activity.unnamedPhone');

  return (
    <>
      <QueryView query={query}>
        {({ items }) => (
          <ListCard title={t('activity.phones')}>
            {items.length === 0 && <ListRow title={t('activity.noPhones')} />}
            {items.map((session) => (
              <ListRow
                key={session.id}
                icon="phone-portrait-outline"
                title={getPhoneName(session)}
                detail={t('activity.sessionTimes', {
                  start: formatter.formatDateTime(session.startedAt),
                  date: formatter.formatDate(formatter.getCalendarDate(session.lastUsedAt)),
                })}
                trailing={
                  session.isCurrent ? (
                    <Badge label={t('activity.thisPhone')} />
                  ) : (
                    <BadgeButton
                      color={COLOR.error}
                      label={t('account.signOut')}
                      onPress={() => setEndingSession(session)}
                    />
                  )
                }
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {endingSession && (
        <ConfirmSheet
          isDestructive
          title={getPhoneName(endingSession)}
          text={t('activity.endText')}
          confirmLabel={t('activity.end')}
          onConfirm={() => sendMutation(accountAccessRoutes.endSession, { params: endingSession })}
          onClose={() => setEndingSession(null)}
        />
      )}
    </>
  );
}
