import { App } from '@dutyline/mobile/src/App';
import { consoleLogger } from '@dutyline/mobile/src/utils/logging';
import { Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DevPhone } from '../panel/DevPhone';
import { SCREEN_SIZES, ScreenControls, type ScreenName } from '../panel/ScreenControls';
import { SimulatorDrawer } from '../panel/SimulatorDrawer';

const PANEL_WIDTH = 460;

/** The production app with the simulator panel beside it or below it, never over it. */
export function DevApp({ phone }: { phone: Promise<DevPhone> }): ReactNode {
  const [services] = useState(() => phone.then((startedPhone) => startedPhone.services));
  const [screenName, setScreenName] = useState<ScreenName>('Phone');
  const { width, height } = SCREEN_SIZES[screenName];
  const isSideBySide = useWindowDimensions().width >= width + PANEL_WIDTH;
  // A narrow window, or a real tablet, is itself the screen until another one is chosen.
  const fillsWindow = screenName === 'Phone' && !isSideBySide;

  return (
    <SafeAreaProvider style={[styles.window, isSideBySide && styles.wideWindow]}>
      <View style={[styles.app, !fillsWindow && { maxWidth: width, maxHeight: height }]}>
        <App services={services} logger={consoleLogger} />
      </View>
      <Suspense>
        <SimulatorDrawer phone={phone} sideWidth={isSideBySide ? PANEL_WIDTH : undefined}>
          <ScreenControls screenName={screenName} onChange={setScreenName} />
        </SimulatorDrawer>
      </Suspense>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: '#2B3038' },
  wideWindow: { flexDirection: 'row', justifyContent: 'center' },
  app: { flex: 1, overflow: 'hidden' },
});
