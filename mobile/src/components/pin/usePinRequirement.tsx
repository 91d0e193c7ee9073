import { useState, type ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { NewPinSheet } from './NewPinSheet';

/** Runs `action` once the signed-in driver has a PIN, asking for one first if needed. Render `sheet`. */
export function usePinRequirement(action: () => unknown): { run: () => void; sheet: ReactNode } {
  const { pins } = useServices();
  const { user } = useAccount();
  const [isSettingPin, setIsSettingPin] = useState(false);
  const { run } = useAsyncAction(async () => {
    const hasPin = await pins.hasPin(user.id);
    setIsSettingPin(!hasPin);
    if (hasPin) await action();
  });
  return {
    run,
    sheet: isSettingPin && (
      <NewPinSheet user={user} needsPassword={false} onSaved={run} onClose={() => setIsSettingPin(false)} />
    ),
  };
}
