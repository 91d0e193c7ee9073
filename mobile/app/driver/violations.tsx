import { toTimestamp, type Violation } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, RecordList, ScreenLayout } from '../../src/components/common';
import { useViolationEmptyState, ViolationFilter, ViolationRow } from '../../src/components/violations/ViolationRow';
import { useServices } from '../../src/hooks/useServices';
import { useViolations } from '../../src/hooks/useViolations';
import { openOwnLog } from '../../src/lib/navigation/links';
import { enqueueRecord } from '../../src/lib/records/queueRows';

export default function DriverViolationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { database, clock, sync } = useServices();
  const [state, setState] = useState<Violation['state']>('open');
  const emptyState = useViolationEmptyState(state);
  const acknowledgeViolation = (violation: Violation): Promise<void> =>
    database.runTransaction((transaction) =>
      enqueueRecord(transaction, {
        kind: 'acknowledgement',
        ownerId: violation.driverId,
        recordId: violation.id,
        occurredAt: toTimestamp(clock.now()),
        payload: { ...violation, state: 'acknowledged' },
      }),
    );

  return (
    <ScreenLayout scrolls={false} title={t('violations.title')}>
      <ViolationFilter state={state} onChange={setState} />
      <QueryView query={useViolations()}>
        {(violations) => (
          <RecordList
            items={violations.filter((violation) => violation.state === state)}
            getKey={({ id }) => id}
            renderRow={(violation) => (
              <ViolationRow
                violation={violation}
                onOpenLog={openOwnLog}
                onAcknowledge={() => acknowledgeViolation(violation)}
              />
            )}
            emptyState={emptyState}
            onRefresh={() => sync.syncNow()}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
