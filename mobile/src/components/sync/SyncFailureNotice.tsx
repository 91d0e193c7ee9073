import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncFailure } from '../../hooks/useSyncStatus';
import { translateErrorCode } from '../../utils/errorText';
import { Notice } from '../common';

/** Says why sending fails although the server can be reached. Otherwise it renders nothing. */
export function SyncFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const failure = useSyncFailure();
  if (!failure) return null;
  const reason =
    failure.code === 'internal_error' ? t('sync.serverProblem') : translateErrorCode(t, failure.code, failure.message);
  return (
    <Notice
      tone="error"
      icon="cloud-offline-outline"
      title={t('sync.failing')}
      text={`${reason} ${t('sync.failingText')}`}
    />
  );
}
