import type { ReactNode } from 'react';
import { LogImportsPage } from '../../src/components/log-imports/LogImportsPage';

export default function ManagerLogImportsScreen(): ReactNode {
  return <LogImportsPage />;
}
