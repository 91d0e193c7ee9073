import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { COLOR, CORNER, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const TOAST_DURATION_MS = 2500;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <Row style={styles.toast}>
        <Icon name="checkmark-circle" color={COLOR.success} />
        <AppText variant="badge">{text1}</AppText>
      </Row>
    ),
};

/** Confirms a completed action. Errors stay on their screen instead. */
export function showToast(text: string): void {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost(): ReactNode {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} visibilityTime={TOAST_DURATION_MS} />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '72%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    backgroundColor: COLOR.raised,
    borderColor: COLOR.border,
    borderWidth: 1,
    borderRadius: CORNER.sheet,
  },
});
