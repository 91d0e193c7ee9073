import { violationRoutes, type Violation } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../../hooks/useNames';
import { useMutationSender, usePagedServerQuery } from '../../hooks/useServerQuery';
import { PagedRecordList, ScreenLayout } from '../common';
import { useViolationEmptyState, ViolationFilter, ViolationRow } from './ViolationRow';

export function ManagerViolationsPage(): ReactNode {
  const { t } = useTranslation();
  const { getDriverName } = useNames();
  const sendMutation = useMutationSender();
  const [state, setState] = useState<Violation['state']>('open');
  const query = usePagedServerQuery(violationRoutes.list, (offset) => ({ query: { state, offset } }));
  return (
    <ScreenLayout scrolls={false} title={t('violations.title')}>
      <ViolationFilter state={state} onChange={setState} />
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        emptyState={useViolationEmptyState(state)}
        renderRow={(violation) => (
          <ViolationRow
            violation={violation}
            driverName={getDriverName(violation.driverId)}
            onOpenLog={(date) => router.push(`/manager/drivers/${violation.driverId}/logs?date=${date}`)}
            onAcknowledge={() => sendMutation(violationRoutes.acknowledge, { params: violation, body: {} })}
          />
        )}
      />
    </ScreenLayout>
  );
}
