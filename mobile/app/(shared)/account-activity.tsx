import { accountAccessRoutes, getFullName, joinDetails, joinLines } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionList } from '../../src/components/account/SessionList';
import { AppText, ListRow, PagedRecordList, ScreenLayout } from '../../src/components/common';
import { useAccount } from '../../src/hooks/useAccount';
import { useFormatter } from '../../src/hooks/useFormatter';
import { usePagedServerQuery } from '../../src/hooks/useServerQuery';

/** The signed-in user's phones and account history or, for a manager, those of the user that `userId` names. */
export default function AccountActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { user } = useAccount();
  const { userId = user.id, name = getFullName(user) } = useLocalSearchParams<{ userId?: string; name?: string }>();
  const query = usePagedServerQuery(accountAccessRoutes.listHistory, (offset) => ({
    params: { id: userId },
    query: { offset },
  }));

  return (
    <ScreenLayout scrolls={false} title={t('activity.title')} subtitle={name}>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        header={
          <>
            <SessionList userId={userId} />
            <AppText variant="overline">{t('activity.history')}</AppText>
          </>
        }
        renderRow={({ kind, at, authorName, detail }) => (
          <ListRow
            title={t(`activity.kinds.${kind}`)}
            detail={joinLines(detail, joinDetails(formatter.formatFullDateTime(at), authorName))}
          />
        )}
        emptyState={{ icon: 'shield-checkmark-outline', title: t('activity.noHistory') }}
      />
    </ScreenLayout>
  );
}
