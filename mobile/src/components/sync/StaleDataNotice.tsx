import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../common';

/** Says, while offline, that a screen shows what the last pull brought. */
export function StaleDataNotice(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { isOnline, lastPulledAtMs } = useStore(useServices().sync.store);
  if (isOnline) return null;
  const text =
    lastPulledAtMs === null
      ? t('common.savedResult')
      : t('common.staleResult', { age: formatter.formatAge(lastPulledAtMs, nowMs) });
  return <Notice tone="warning" icon="cloud-offline-outline" text={text} />;
}
