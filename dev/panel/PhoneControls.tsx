import type { PermissionName, PermissionStatus } from '@dutyline/mobile/src/adapters/types';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevPhone } from '../entry/startDevPhone';
import { TOWNS } from '../simulators/lanes';
import { PanelButton, PanelSection } from './PanelSection';

const NEXT_PERMISSION_STATUS: Record<PermissionStatus, PermissionStatus> = {
  granted: 'denied',
  denied: 'undetermined',
  undetermined: 'granted',
};
const LOCATION_PRESETS = ['Chicago', 'Effingham', 'Memphis', 'Dallas'] as const;

export function PhoneControls({ simulation, services }: DevPhone): ReactNode {
  const { store } = simulation;
  const { isAirplaneMode, permissions, position, hasGpsSignal, outputs } = useStore(store);
  const cyclePermission = (name: PermissionName): Promise<void> => {
    simulation.setPermission(name, NEXT_PERMISSION_STATUS[permissions[name]]);
    // A phone reads permissions again when the user returns from Settings.
    return services.queryClient.invalidateQueries({ queryKey: ['permission'] });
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
          label="GPS signal"
          isOn={hasGpsSignal}
          onPress={() => store.setState({ hasGpsSignal: !hasGpsSignal })}
        />
        {LOCATION_PRESETS.map((town) => (
          <PanelButton
            key={town}
            label={town}
            isOn={position.lat === TOWNS[town].lat}
            onPress={() => store.setState({ position: TOWNS[town] })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Permissions">
        {(Object.keys(permissions) as PermissionName[]).map((name) => (
          <PanelButton
            key={name}
            label={`${name}: ${permissions[name]}`}
            isOn={permissions[name] === 'granted'}
            onPress={() => cyclePermission(name)}
          />
        ))}
      </PanelSection>
      <PanelSection
        title="Notifications and share sheet"
        status={outputs.slice(-6).reverse().join('\n') || 'Nothing yet'}
      />
    </>
  );
}
