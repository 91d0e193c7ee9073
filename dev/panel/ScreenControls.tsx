import type { ReactNode } from 'react';
import { PanelButton, PanelSection } from './PanelSection';

export const SCREEN_SIZES = {
  Phone: { width: 400, height: 920 },
  'Phone, landscape': { width: 844, height: 390 },
  'Cab tablet': { width: 1024, height: 600 },
  'Tablet, portrait': { width: 820, height: 1180 },
};
export type ScreenName = keyof typeof SCREEN_SIZES;

export function ScreenControls({
  screenName,
  onChange,
}: {
  screenName: ScreenName;
  onChange: (name: ScreenName) => void;
}): ReactNode {
  return (
    <PanelSection title="Screen">
      {(Object.keys(SCREEN_SIZES) as ScreenName[]).map((name) => (
        <PanelButton key={name} label={name} isOn={name === screenName} onPress={() => onChange(name)} />
      ))}
    </PanelSection>
  );
}
