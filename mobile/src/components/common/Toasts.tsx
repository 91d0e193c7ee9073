import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { COLOR, CORNER, SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../utils/errorText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const TOAST_DURATION_MS = 2500;

function ToastRow({ icon, color, text }: { icon: IconName; color: string; text: string | undefined }): ReactNode {
  return (
    <Row style={styles.toast}>
      <Icon name={icon} color={color} />
      <AppText variant="badge">{text}</AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastRow icon="checkmark-circle" color={COLOR.success} text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastRow icon="warning" color={COLOR.error} text={text1} />,
};

/** Confirms a completed action. Errors stay on their screen instead. */
export function showToast(text: string): void {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Returns a function that shows and logs the failure of a one-tap action whose screen has no error notice. */
export function useFailureToast(): (work: Promise<unknown>) => void {
  const { t } = useTranslation();
  const { logger } = useServices().adapters;
  return (work) => {
    work.catch((error: unknown) => {
      const text = translateError(t, error);
      logger.logError('an action failed', error);
      Toast.show({ type: 'error', text1: text });
      AccessibilityInfo.announceForAccessibility(text);
    });
  };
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
