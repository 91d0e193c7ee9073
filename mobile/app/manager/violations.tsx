import type { ReactNode } from 'react';
import { WorklistPage } from '../../src/components/findings/WorklistPage';

export default function ViolationsScreen(): ReactNode {
  return <WorklistPage kind="violation" />;
}
