import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useDutyView } from '../../hooks/useDutyView';
import { AppText, Button, ModalSheet } from '../common';
import { StatusSheet } from './StatusSheet';

/**
 * 49 CFR 395 Appendix A 4.3.2: shows `children` once the operator is at 0 mph and out of D. They then stay
 * mounted, so that moving the truck loses no typed text.
 */
export function EntryGuard({ onCancel, children }: { onCancel: () => void; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { operatorId, operatorStatus, isRolling } = useDutyView();
  const isOperator = useAccount().user.id === operatorId;
  const isBlocked = isOperator && (isRolling || operatorStatus === 'D');
  const [hasBegun, setHasBegun] = useState(!isBlocked);
  const [isChangingStatus, setIsChangingStatus] = useState(false);
  if (!hasBegun && !isBlocked) setHasBegun(true);

  if (hasBegun) return children;
  if (isChangingStatus) return <StatusSheet initialStatus="ON" onClose={() => setIsChangingStatus(false)} />;
  return (
    <ModalSheet
      title={t(isRolling ? 'status.stopFirst' : 'status.changeFirst')}
      onClose={onCancel}
      footer={!isRolling && <Button label={t('status.sheetTitle')} onPress={() => setIsChangingStatus(true)} />}
    >
      <AppText>{t('status.changeFirstText')}</AppText>
    </ModalSheet>
  );
}
