import type { ReactNode } from 'react';
import { QueryView, ScreenLayout } from '../../../src/components/common';
import { DutyOverview } from '../../../src/components/home/DutyOverview';
import { HomeHeader } from '../../../src/components/home/HomeHeader';
import { useRecentLog } from '../../../src/hooks/useDriverLog';
import { useServices } from '../../../src/hooks/useServices';

export default function DriverHomeScreen(): ReactNode {
  const { sync } = useServices();
  return (
    <ScreenLayout isTab isFullWidth onRefresh={() => sync.syncNow()}>
      <HomeHeader />
      <QueryView query={useRecentLog()}>{(log) => <DutyOverview log={log} />}</QueryView>
    </ScreenLayout>
  );
}
