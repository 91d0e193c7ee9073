import { joinDetails, joinLines, type Finding, type FindingKind } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useServices } from '../../hooks/useServices';
import { describeEvidence } from '../../lib/findings/describeFinding';
import { ListRow, type IconName, type ListRowProps } from '../common';

const ICON_BY_KIND: Record<FindingKind, IconName> = {
  malfunction: 'hardware-chip-outline',
  violation: 'warning-outline',
  expiring_credential: 'id-card-outline',
  device_offline: 'cloud-offline-outline',
  unassigned_driving: 'help-circle-outline',
  odometer_gap: 'speedometer-outline',
  personal_conveyance: 'home-outline',
  yard_move: 'swap-horizontal-outline',
  document_mismatch: 'receipt-outline',
  missing_dvir: 'clipboard-outline',
  uncertified_log: 'create-outline',
  missing_field: 'cube-outline',
};

export function FindingRow({
  finding,
  ...row
}: { finding: Finding } & Pick<ListRowProps, 'onPress' | 'trailing' | 'isSelected'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { getAssetName, getDriverName } = useNames();
  const { kind, state, driverId, vehicleId, date, at, remindedAt } = finding;
  const openColor = kind === 'violation' || kind === 'malfunction' ? COLOR.error : COLOR.warning;
  const showsAge = state === 'open' && (kind === 'uncertified_log' || kind === 'missing_field');
  return (
    <ListRow
      {...row}
      icon={ICON_BY_KIND[kind]}
      iconColor={state === 'open' ? openColor : COLOR.secondaryText}
      title={t(`findings.kinds.${kind}`)}
      detail={joinLines(
        joinDetails(
          driverId && getDriverName(driverId),
          vehicleId && getAssetName(vehicleId),
          kind !== 'expiring_credential' && formatter.formatDate(date),
        ),
        joinDetails(describeEvidence(finding, { t, formatter }), showsAge && formatter.formatAge(at, clock.now())),
        remindedAt !== null && t('findings.reminded', { age: formatter.formatAge(remindedAt, clock.now()) }),
      )}
    />
  );
}
