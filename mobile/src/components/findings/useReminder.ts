import { findingRoutes, MAX_SELECTED_FINDINGS, splitIntoChunks } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useMutationSender } from '../../hooks/useServerQuery';
import { showToast } from '../common';

export function useReminder(onSent: () => void): AsyncAction<[findingIds: string[]]> {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  return useAsyncAction(async (findingIds: string[]) => {
    let driverCount = 0;
    for (const ids of splitIntoChunks(findingIds, MAX_SELECTED_FINDINGS))
      driverCount += (await sendMutation(findingRoutes.remind, { body: { findingIds: ids } })).driverCount;
    showToast(driverCount > 0 ? t('findings.remindedCount', { driverCount }) : t('findings.nobodyToRemind'));
    onSent();
  });
}
