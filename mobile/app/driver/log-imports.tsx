import type { ReactNode } from 'react';
import { LogImportsPage } from '../../src/components/log-imports/LogImportsPage';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useAccount } from '../../src/hooks/useAccount';
import { navigateBack } from '../../src/hooks/useDetailPane';

export default function DriverLogImportsScreen(): ReactNode {
  const { user } = useAccount();
  return (
    <EntryGuard onCancel={navigateBack}>
      <LogImportsPage driverId={user.id} />
    </EntryGuard>
  );
}
