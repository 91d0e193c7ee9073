import { getQuarter } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, ScreenLayout } from '../../../../src/components/common';
import { QuarterNavigator } from '../../../../src/components/ifta/QuarterNavigator';
import { TripList } from '../../../../src/components/ifta/TripList';
import { useToday } from '../../../../src/hooks/useLogDate';
import { useNames } from '../../../../src/hooks/useNames';
import { useAsset } from '../../../../src/hooks/useVehicles';

export default function AssetTripsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [quarter, setQuarter] = useState(getQuarter(useToday()));
  return (
    <ScreenLayout scrolls={false} title={t('ifta.sections.trips')} subtitle={useNames().getAssetName(id)}>
      <QuarterNavigator quarter={quarter} onChange={setQuarter} />
      {useAsset(id)?.kind === 'trailer' && <Notice text={t('trailers.tripsText')} />}
      <TripList quarter={quarter} vehicleId={id} />
    </ScreenLayout>
  );
}
