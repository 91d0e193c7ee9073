import { HOUR_MS } from '@dutyline/core';
import { PERMISSION_NAMES, type PermissionName, type PermissionStatus } from '@dutyline/mobile/src/adapters/types';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevPhone } from './DevPhone';
import { PanelButton, PanelSection } from './PanelSection';

const NEXT_PERMISSION_STATUS: Record<PermissionStatus, PermissionStatus> = {
  granted: 'denied',
  denied: 'undetermined',
  undetermined: 'granted',
  unneeded: 'granted',
};

export function PhoneControls({ simulation, services }: DevPhone): ReactNode {
  const { store } = simulation;
  const { isAirplaneMode, isInBackground, hasGpsSignal, clockErrorMs, takesOversizedPhotos, outputs } = useStore(store);
  const { delivered } = useStore(simulation.notifications.store);
  const cyclePermission = async (name: PermissionName): Promise<void> => {
    simulation.setPermission(name, NEXT_PERMISSION_STATUS[simulation.getPermission(name)]);
    // A phone reads permissions again when the user returns from Settings.
    await services.queryClient.invalidateQueries({ queryKey: ['permission'] });
    await services.backgroundService.restartService();
  };
  return (
    <>
      <PanelSection title="Phone">
        <PanelButton
          label="Airplane mode"
          isOn={isAirplaneMode}
          onPress={() => store.setState({ isAirplaneMode: !isAirplaneMode })}
        />
        <PanelButton
          label="App in the background"
          isOn={isInBackground}
          onPress={() => store.setState({ isInBackground: !isInBackground })}
        />
        <PanelButton
          label="GPS signal"
          isOn={hasGpsSignal}
          onPress={() => store.setState({ hasGpsSignal: !hasGpsSignal })}
        />
        <PanelButton
          label="Clock 2 h behind"
          isOn={clockErrorMs !== 0}
          onPress={() => store.setState({ clockErrorMs: clockErrorMs === 0 ? -2 * HOUR_MS : 0 })}
        />
        <PanelButton
          label="Oversized photos"
          isOn={takesOversizedPhotos}
          onPress={() => store.setState({ takesOversizedPhotos: !takesOversizedPhotos })}
        />
      </PanelSection>
      <PanelSection title="Permissions">
        {PERMISSION_NAMES.map((name) => (
          <PanelButton
            key={name}
            label={`${name}: ${simulation.getPermission(name)}`}
            isOn={simulation.getPermission(name) === 'granted'}
            onPress={() => cyclePermission(name)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Notifications" status={delivered.length === 0 ? 'None yet' : undefined}>
        {delivered
          .slice(-8)
          .reverse()
          .map(({ id, title, subject, isSilent }) => (
            <PanelButton
              key={id}
              label={isSilent ? `${title} (silent)` : title}
              onPress={() => simulation.notifications.tapNotification(subject)}
            />
          ))}
      </PanelSection>
      <PanelSection title="Handed to the system" status={outputs.slice(-4).reverse().join('\n') || 'Nothing yet'} />
    </>
  );
}
