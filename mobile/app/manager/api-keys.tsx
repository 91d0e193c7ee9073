import { apiKeyRoutes, joinDetails, joinLines, type ApiKey } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeButton, Button, ConfirmSheet, ListRow, PagedRecordList, ScreenLayout } from '../../src/components/common';
import { NewApiKeySheet } from '../../src/components/company/NewApiKeySheet';
import { COLOR } from '../../src/constants/theme';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useNow } from '../../src/hooks/useNow';
import { useMutationSender, usePagedServerQuery } from '../../src/hooks/useServerQuery';

export default function ApiKeysScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const sendMutation = useMutationSender();
  const query = usePagedServerQuery(apiKeyRoutes.list, (offset) => ({ query: { offset } }));
  const [isAdding, setIsAdding] = useState(false);
  const [revokedKey, setRevokedKey] = useState<ApiKey | null>(null);

  return (
    <ScreenLayout
      scrolls={false}
      title={t('apiKeys.title')}
      footer={<Button label={t('apiKeys.new')} onPress={() => setIsAdding(true)} />}
    >
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(key) => (
          <ListRow
            icon="key-outline"
            title={key.name}
            detail={joinLines(
              joinDetails(t(`apiKeys.${key.scope}.title`), key.authorName),
              key.lastUsedAt
                ? t('apiKeys.lastUsed', { age: formatter.formatAge(key.lastUsedAt, nowMs) })
                : t('apiKeys.neverUsed'),
            )}
            trailing={
              <BadgeButton color={COLOR.error} label={t('apiKeys.revoke')} onPress={() => setRevokedKey(key)} />
            }
          />
        )}
        emptyState={{ icon: 'key-outline', title: t('apiKeys.empty'), text: t('apiKeys.emptyText') }}
      />
      {isAdding && <NewApiKeySheet onClose={() => setIsAdding(false)} />}
      {revokedKey && (
        <ConfirmSheet
          isDestructive
          title={revokedKey.name}
          text={t('apiKeys.revokeText')}
          confirmLabel={t('apiKeys.revoke')}
          onConfirm={() => sendMutation(apiKeyRoutes.revoke, { params: revokedKey })}
          onClose={() => setRevokedKey(null)}
        />
      )}
    </ScreenLayout>
  );
}
