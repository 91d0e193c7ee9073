import { compareText, getFullName } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDutyView } from '../../hooks/useDutyView';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { changeOperator } from '../../lib/duty-tracking/driverActions';
import { AppText, Button, Column, ErrorNotice, SegmentedControl } from '../common';
import { PinSheet } from '../pin/PinSheet';

/** Names the operator, and links to the co-driver's records. It renders nothing for a solo driver. */
export function TeamCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const coDriver = useSessionState().coDriverAccount?.user;
  const { operatorId, isMoving } = useDutyView();
  const [isAskingPin, setIsAskingPin] = useState(false);
  const swap = useAsyncAction((driverId: string) => changeOperator(services, driverId));
  if (!coDriver) return null;

  const drivers = [user, coDriver].sort((left, right) => compareText(left.eldUsername, right.eldUsername));
  return (
    <Column gap="sm">
      <AppText variant="overline">{t('team.atTheWheel')}</AppText>
      <SegmentedControl
        options={drivers.map((driver) => ({ value: driver.id, label: getFullName(driver) }))}
        value={operatorId ?? user.id}
        onChange={swap.run}
      />
      <ErrorNotice error={swap.error} />
      <Button
        variant="link"
        icon="lock-closed-outline"
        label={t('team.openRecords', { name: coDriver.firstName })}
        disabled={isMoving}
        onPress={() => setIsAskingPin(true)}
      />
      {isAskingPin && (
        <PinSheet
          user={coDriver}
          onVerified={() => services.session.switchToCoDriver()}
          onClose={() => setIsAskingPin(false)}
        />
      )}
    </Column>
  );
}
