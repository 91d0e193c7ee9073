import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import { useSyncExternalStore, type ReactNode } from 'react';
import type { DevPhone } from './DevPhone';
import { PanelButton, PanelSection } from './PanelSection';

/** Below the engine sample timeout, with a margin for the real time that a step takes. */
export const PANEL_STEP_MS = 20 * SECOND_MS;

const MINUTES_BY_LABEL = { '+1 min': 1, '+5 min': 5, '+30 min': 30, '+1 h': 60, '+10 h': 600 };

export function ClockControls({ simulation: { clock }, services }: DevPhone): ReactNode {
  const timeText = useSyncExternalStore(
    (listener) => clock.subscribeToTicks(listener),
    () =>
      new Date(clock.now()).toLocaleString('en-US', {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone: 'America/Chicago',
      }),
  );
  const advanceClock = async (minutes: number): Promise<void> => {
    await clock.advanceBy(minutes * MINUTE_MS, PANEL_STEP_MS);
    await services.sync.syncNow();
  };
  return (
    <PanelSection title="Clock of the phone and the server" status={`${timeText}, Central Time`}>
      {Object.entries(MINUTES_BY_LABEL).map(([label, minutes]) => (
        <PanelButton key={label} label={label} onPress={() => advanceClock(minutes)} />
      ))}
    </PanelSection>
  );
}
