import type { SensorKind } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SensorPage } from '../../../src/components/sensors/SensorPage';

export default function SensorScreen(): ReactNode {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: SensorKind }>();
  return <SensorPage id={id} kind={kind} />;
}
