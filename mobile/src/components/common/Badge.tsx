import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLOR, CORNER, getTintStyle, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface BadgeProps {
  label: string;
  color?: string;
  icon?: IconName;
  isFilled?: boolean;
}

export function Badge({ label, color = COLOR.secondaryText, icon, isFilled }: BadgeProps): ReactNode {
  const textColor = isFilled ? COLOR.inverseText : color;
  return (
    <Row gap="xs" style={[styles.badge, getTintStyle(color), isFilled && { backgroundColor: color }]}>
      {icon && <Icon name={icon} size="small" color={textColor} />}
      <AppText variant="badge" color={textColor}>
        {label}
      </AppText>
    </Row>
  );
}

export function BadgeButton({ onPress, ...badge }: BadgeProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={badge.label} onPress={onPress} style={styles.button}>
      <Badge {...badge} />
    </Touchable>
  );
}

export function BadgeButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wraps style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER.card,
    borderWidth: 1,
  },
  button: { maxWidth: '100%' },
  // A button's touch target is taller than its badge.
  row: { rowGap: 0, marginVertical: -SPACING.sm },
});
