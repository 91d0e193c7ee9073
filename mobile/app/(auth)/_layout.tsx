import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '../../src/components/app/Navigators';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
