import { iftaRoutes, joinDetails, type IftaReport, type MileageAdjustment } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useMutationSender } from '../../hooks/useServerQuery';
import { Badge, ConfirmSheet, IconButton, ListCard, ListRow } from '../common';
import { AdjustmentSheet } from './AdjustmentSheet';

export function AdjustmentList({ report: { quarter, adjustments } }: { report: IftaReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const { getTruckName } = useNames();
  const [addedKind, setAddedKind] = useState<MileageAdjustment['kind'] | null>(null);
  const [deletedId, setDeletedId] = useState<string | null>(null);

  return (
    <ListCard title={t('planner.miles')}>
      {adjustments.map(({ id, kind, miles, jurisdiction, vehicleId, reason, isLocked }) => (
        <ListRow
          key={id}
          title={joinDetails(t(`ifta.adjustments.${kind}.title`), formatter.formatMiles(miles))}
          detail={joinDetails(jurisdiction, getTruckName(vehicleId), reason)}
          trailing={
            isLocked ? (
              <Badge icon="lock-closed-outline" label={t('ifta.locked')} />
            ) : (
              <IconButton icon="trash-outline" label={t('common.delete')} onPress={() => setDeletedId(id)} />
            )
          }
        />
      ))}
      {(['exemption', 'addition'] as const).map((kind) => (
        <ListRow key={kind} icon="add" title={t(`ifta.adjustments.${kind}.title`)} onPress={() => setAddedKind(kind)} />
      ))}
      {addedKind && (
        <AdjustmentSheet quarter={quarter} initial={{ kind: addedKind }} onClose={() => setAddedKind(null)} />
      )}
      {deletedId && (
        <ConfirmSheet
          isDestructive
          title={t('ifta.deleteAdjustment')}
          text={t('ifta.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => sendMutation(iftaRoutes.deleteAdjustment, { params: { id: deletedId } })}
          onClose={() => setDeletedId(null)}
        />
      )}
    </ListCard>
  );
}
