import { driverRoutes, inviteRoutes, vehicleRoutes } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrailerList } from '../../../src/components/assets/TrailerList';
import { VehicleList } from '../../../src/components/assets/VehicleList';
import { BadgeButton, ScreenLayout, SegmentedControl, SplitView } from '../../../src/components/common';
import { DriverList } from '../../../src/components/drivers/DriverList';
import { NewInviteSheet } from '../../../src/components/invites/NewInviteSheet';
import { SensorList } from '../../../src/components/sensors/SensorList';
import { COLOR } from '../../../src/constants/theme';
import { useCanCall } from '../../../src/hooks/useAccess';

const SECTIONS = ['drivers', 'vehicles', 'trailers', 'sensors'] as const;
const MAINTENANCE_SECTIONS = ['vehicles', 'trailers'] as const;

export default function FleetScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const canCall = useCanCall();
  const sections = canCall(driverRoutes.list) ? SECTIONS : MAINTENANCE_SECTIONS;
  const section = sections.find((name) => name === params.section) ?? sections[0];
  const [isInviting, setIsInviting] = useState(false);
  const headerAction = (
    <>
      {section === 'drivers' && canCall(inviteRoutes.create) && (
        <BadgeButton icon="add" color={COLOR.accent} label={t('invites.invite')} onPress={() => setIsInviting(true)} />
      )}
      {(section === 'vehicles' || section === 'trailers') && canCall(vehicleRoutes.create) && (
        <BadgeButton
          icon="add"
          color={COLOR.accent}
          label={t('common.add')}
          onPress={() =>
            router.push(section === 'vehicles' ? '/manager/vehicles/new' : '/manager/vehicles/new-trailer')
          }
        />
      )}
    </>
  );
  return (
    <SplitView key={section} placeholder={{ icon: 'people-outline', title: t('common.chooseFromList') }}>
      <ScreenLayout isTab scrolls={false} title={t('tabs.fleet')} headerAction={headerAction}>
        <SegmentedControl
          options={sections.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
        {section === 'drivers' && <DriverList onInvite={() => setIsInviting(true)} />}
        {section === 'vehicles' && <VehicleList />}
        {section === 'trailers' && <TrailerList />}
        {section === 'sensors' && <SensorList />}
        {isInviting && <NewInviteSheet initialRole="driver" onClose={() => setIsInviting(false)} />}
      </ScreenLayout>
    </SplitView>
  );
}
