import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppArea } from '../src/hooks/useAppArea';
import { HOME_PATH_BY_AREA } from '../src/lib/navigation/appArea';

export default function HomeRedirect(): ReactNode {
  return <Redirect href={HOME_PATH_BY_AREA[useAppArea()]} />;
}
