import { Stack, Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { COLOR, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { AccountContext } from '../../hooks/useAccount';
import { useIsWide } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { Icon, type IconName } from '../common';

const TAB_BAR_HEIGHT = 60;
const TAB_RAIL_WIDTH = 88;

export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLOR.background } };

/** A stack whose screens can call useAccount. They unmount at sign-out, and when another user takes over. */
export function SignedInStack(): ReactNode {
  const account = useStore(useServices().session.store, (state) => state.account);
  if (!account) return null;
  return (
    <AccountContext key={account.user.id} value={account}>
      <Stack screenOptions={STACK_OPTIONS} />
    </AccountContext>
  );
}

interface TabDefinition {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
  isHidden?: boolean;
}

export function TabNavigator({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const barStyle = isWide
    ? [styles.tabRail, { width: TAB_RAIL_WIDTH + insets.left, paddingStart: insets.left }]
    : [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }];
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLOR.accent,
        tabBarInactiveTintColor: COLOR.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.tabLabel,
        tabBarBadgeStyle: styles.tabBadge,
        // A rail leaves the whole height to the screen.
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarVariant: isWide ? 'material' : 'uikit',
        tabBarStyle: barStyle,
      }}
    >
      {tabs.map(({ name, label, icon, selectedIcon, badgeCount, isHidden }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            ...(isHidden && { href: null }),
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarBadge: badgeCount || undefined,
            tabBarIcon: ({ focused }) =>
              focused ? <Icon name={selectedIcon} color={COLOR.accent} /> : <Icon name={icon} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: SPACING.xs, backgroundColor: COLOR.background, borderTopColor: COLOR.border },
  tabRail: { minWidth: 0, paddingEnd: 0, backgroundColor: COLOR.background, borderColor: COLOR.border },
  tabLabel: { ...TYPOGRAPHY.overline, letterSpacing: 0 },
  tabBadge: { ...TYPOGRAPHY.axis, lineHeight: 17, backgroundColor: COLOR.error, color: COLOR.inverseText },
});
