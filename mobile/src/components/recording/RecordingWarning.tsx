import type { DutyStatus } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useDutyView } from '../../hooks/useDutyView';
import { usePermission, useRecordingConditions } from '../../hooks/usePermission';
import { findRecordingProblem } from '../../lib/background/recordingConditions';
import { Notice, PermissionNotice } from '../common';
import { FixConditionButton } from './FixConditionButton';

const WORKING_STATUSES: (DutyStatus | null)[] = ['D', 'ON', 'YM'];

/** Says why driving would go unrecorded. Otherwise it renders nothing. */
export function RecordingWarning(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { operatorStatus, equipment } = useDutyView();
  const isBluetoothDenied = usePermission('bluetooth').status === 'denied';
  const isAtWork = equipment.vehicle !== null && WORKING_STATUSES.includes(operatorStatus) && !user.exemptFlag;
  const problem = findRecordingProblem(useRecordingConditions(), isAtWork);
  if (!problem) return null;
  if (problem.name === 'bluetooth' && isBluetoothDenied) return <PermissionNotice name="bluetooth" />;

  return (
    <Notice tone="warning" title={t('recording.warning')} text={t(`recording.conditions.${problem.name}.problem`)}>
      <FixConditionButton name={problem.name} />
    </Notice>
  );
}
