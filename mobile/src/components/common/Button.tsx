import { PAPER_COLOR } from '@dutyline/core';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLOR, CORNER, getTintStyle, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { textColor: COLOR.inverseText, backgroundColor: COLOR.accent, borderColor: COLOR.accent },
  secondary: { textColor: COLOR.text, backgroundColor: COLOR.raised, borderColor: COLOR.border },
  destructive: { textColor: COLOR.error, ...getTintStyle(COLOR.error) },
  link: { textColor: COLOR.accent, backgroundColor: 'transparent', borderColor: 'transparent' },
  paper: { textColor: PAPER_COLOR.background, backgroundColor: PAPER_COLOR.text, borderColor: PAPER_COLOR.text },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares the width of a Row. */
  grows?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy, disabled, grows }: ButtonProps): ReactNode {
  const { textColor, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, surface, grows && styles.growing]}
    >
      {isBusy ? <ActivityIndicator color={textColor} /> : icon && <Icon name={icon} color={textColor} />}
      <AppText variant="emphasis" color={textColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
  growing: { flex: 1, paddingHorizontal: SPACING.xs },
  iconButton: { alignItems: 'center' },
});
