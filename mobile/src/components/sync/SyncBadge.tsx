import type { SyncState } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLOR } from '../../constants/theme';
import { useIsServerReachable, useQueueCounts, useSyncFailure } from '../../hooks/useSyncStatus';
import { BadgeButton, Icon, type BadgeProps } from '../common';

/** Returns the badge for being offline, for a failure or for refused records, or null when there is nothing to report. */
export function useSyncBadge(): BadgeProps | null {
  const { t } = useTranslation();
  const isOnline = useIsServerReachable();
  const failure = useSyncFailure();
  const { localCount, failedCount } = useQueueCounts();
  if (!isOnline)
    return {
      icon: 'cloud-offline-outline',
      label: localCount > 0 ? t('sync.offlineWithCount', { count: localCount }) : t('sync.offline'),
    };
  if (failure) return { icon: 'alert-circle-outline', color: COLOR.error, label: t('sync.failing') };
  return failedCount > 0
    ? { icon: 'alert-circle-outline', color: COLOR.error, label: t('sync.failedCount', { count: failedCount }) }
    : null;
}

export function SyncBadge(): ReactNode {
  const badge = useSyncBadge();
  return badge && <BadgeButton {...badge} onPress={() => router.push('/sync')} />;
}

const SYNC_STATE_ICONS = {
  synced: { name: 'cloud-done-outline', color: COLOR.secondaryText },
  local: { name: 'phone-portrait-outline', color: COLOR.warning },
  failed: { name: 'alert-circle-outline', color: COLOR.error },
} as const;

export function SyncStateIcon({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`sync.states.${state}`)}>
      <Icon {...SYNC_STATE_ICONS[state]} size="small" />
    </View>
  );
}
