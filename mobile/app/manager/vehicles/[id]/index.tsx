import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssetPage } from '../../../../src/components/assets/AssetPage';

export default function VehicleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssetPage id={id} />;
}
