import { AppText } from '@dutyline/mobile/src/components/common';
import { SPACING } from '@dutyline/mobile/src/constants/theme';
import { ServicesContext } from '@dutyline/mobile/src/hooks/useServices';
import { use, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ClockControls } from './ClockControls';
import type { DevPhone } from './DevPhone';
import { DistanceControls } from './DistanceControls';
import { OfficeControls } from './OfficeControls';
import { PhoneControls } from './PhoneControls';
import { SafetyControls } from './SafetyControls';
import { TruckControls } from './TruckControls';

export function SimulatorDrawer({
  phone,
  sideWidth,
  children,
}: {
  phone: Promise<DevPhone>;
  /** Without it, the panel is a drawer below the app. */
  sideWidth: number | undefined;
  children: ReactNode;
}): ReactNode {
  const isSideBySide = sideWidth !== undefined;
  const startedPhone = use(phone);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ServicesContext value={startedPhone.services}>
      <I18nextProvider i18n={startedPhone.services.i18n}>
        <SafeAreaView
          edges={['bottom']}
          role="complementary"
          style={isSideBySide ? { width: sideWidth } : isOpen && styles.openDrawer}
        >
          {!isSideBySide && (
            <Pressable
              role="button"
              aria-label="Simulator"
              aria-expanded={isOpen}
              onPress={() => setIsOpen(!isOpen)}
              style={styles.toggle}
            >
              <AppText variant="overline">{isOpen ? 'Hide simulator' : 'Simulator'}</AppText>
            </Pressable>
          )}
          {(isOpen || isSideBySide) && (
            <ScrollView contentContainerStyle={styles.content}>
              <ClockControls {...startedPhone} />
              <TruckControls {...startedPhone} />
              <PhoneControls {...startedPhone} />
              <SafetyControls {...startedPhone} />
              <OfficeControls {...startedPhone} />
              <DistanceControls {...startedPhone} />
              {children}
            </ScrollView>
          )}
        </SafeAreaView>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  openDrawer: { height: '42%' },
  toggle: { height: 28, alignItems: 'center', justifyContent: 'center' },
  content: { gap: SPACING.md, padding: SPACING.gutter },
});
