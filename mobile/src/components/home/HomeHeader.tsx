import { getFullName, joinDetails } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useEquipment } from '../../hooks/useDutyView';
import { useVehicle } from '../../hooks/useVehicles';
import { AppText, Icon, Row, Touchable } from '../common';
import { EldIndicators } from '../eld/EldIndicators';
import { DriverMessagesButton } from '../messages/MessagesButton';
import { SyncBadge } from '../sync/SyncBadge';
import { EquipmentSheet } from './EquipmentSheet';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { vehicleId, trailerNumbers, shippingDocument } = useEquipment();
  const vehicle = useVehicle(vehicleId);
  const [isEditingEquipment, setIsEditingEquipment] = useState(false);
  const equipmentText = joinDetails(
    vehicle ? t('vehicles.truck', { unitNumber: vehicle.unitNumber }) : t('equipment.chooseTruck'),
    trailerNumbers && t('equipment.trailer', { trailerNumbers }),
    shippingDocument,
  );

  return (
    <Row wraps justify="space-between" style={styles.header}>
      <Touchable
        aria-label={t('equipment.change', { equipment: equipmentText })}
        onPress={() => setIsEditingEquipment(true)}
        style={styles.identity}
      >
        <AppText variant="title">{getFullName(user)}</AppText>
        <Row gap="xs">
          <AppText variant="detail" color={vehicle ? COLOR.secondaryText : COLOR.accent}>
            {equipmentText}
          </AppText>
          <Icon name="chevron-down" size="small" />
        </Row>
      </Touchable>
      <Row wraps style={styles.badges}>
        <EldIndicators />
        <SyncBadge />
        <DriverMessagesButton />
      </Row>
      {isEditingEquipment && <EquipmentSheet onClose={() => setIsEditingEquipment(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, rowGap: 0 },
  badges: { maxWidth: '100%', rowGap: 0 },
  identity: { maxWidth: '100%' },
});
