import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLOR, SPACING } from '../../constants/theme';
import { AccountContext } from '../../hooks/useAccount';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useDutyView } from '../../hooks/useDutyView';
import { useIsDrivingLocked } from '../../hooks/useIsScreenVisible';
import { useSessionState } from '../../hooks/useSessionState';
import { AppText, Column, Icon } from '../common';
import { DrivingCountdown } from './DrivingCountdown';

function SignInWarning({ isUnidentified }: { isUnidentified: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="gutter" align="center" role="alert">
      <Icon name="warning" size="large" color={COLOR.warning} />
      <AppText variant="total" isCentered>
        {t('driving.unidentified.title')}
      </AppText>
      <AppText isCentered>{t(isUnidentified ? 'driving.unidentified.text' : 'driving.signedOutText')}</AppText>
    </Column>
  );
}

function LockOverlay({ children }: { children: ReactNode }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBackButton(() => undefined);
  useEffect(() => Keyboard.dismiss(), []);
  return <SafeAreaView style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</SafeAreaView>;
}

/** Covers the app while the truck moves. */
export function DrivingLock({ children }: { children: ReactNode }): ReactNode {
  const { operatorId } = useDutyView();
  const { account } = useSessionState();
  const isLocked = useIsDrivingLocked();
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={styles.app}>
        {children}
      </View>
      {isLocked && (
        <LockOverlay>
          {account?.user.id === operatorId ? (
            <AccountContext value={account}>
              <DrivingCountdown />
            </AccountContext>
          ) : (
            <SignInWarning isUnidentified={operatorId === null} />
          )}
        </LockOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  overlay: { justifyContent: 'center', padding: SPACING.gutter, backgroundColor: COLOR.background },
});
