import { App } from '@dutyline/mobile/src/App';
import { consoleLogger } from '@dutyline/mobile/src/utils/logging';
import { Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DevPhone } from '../panel/DevPhone';
import { SimulatorDrawer } from '../panel/SimulatorDrawer';

const MIN_SIDE_BY_SIDE_WIDTH = 860;

/** The production app with the simulator panel beside it or below it, never over it. */
export function DevApp({ phone }: { phone: Promise<DevPhone> }): ReactNode {
  const [services] = useState(() => phone.then((startedPhone) => startedPhone.services));
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <SafeAreaProvider style={[styles.window, isSideBySide && styles.wideWindow]}>
      <View style={[styles.app, isSideBySide && styles.phoneWidth]}>
        <App services={services} logger={consoleLogger} />
      </View>
      <Suspense>
        <SimulatorDrawer phone={phone} isSideBySide={isSideBySide} />
      </Suspense>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: '#2B3038' },
  wideWindow: { flexDirection: 'row', justifyContent: 'center' },
  app: { flex: 1, overflow: 'hidden' },
  phoneWidth: { maxWidth: 400 },
});
