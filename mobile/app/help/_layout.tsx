import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '../../src/components/app/Navigators';

export default function HelpLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
