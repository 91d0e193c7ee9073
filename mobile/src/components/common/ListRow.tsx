import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Row';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`. */
  trailing?: ReactNode;
  /** Shown below the title and the detail. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor = COLOR.accent,
  leading,
  trailing,
  children,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <Row gap="md">
        {icon ? <Icon name={icon} color={iconColor} /> : leading}
        <Column grows>
          <AppText variant="emphasis">{title}</AppText>
          {Boolean(detail) && <AppText variant="detail">{detail}</AppText>}
        </Column>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : onPress && <Icon name="chevron-forward" />}
      </Row>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      {content}
    </Touchable>
  );
}

/** A label and its value in a ListCard. A value that does not fit beside the label goes below it. */
export function ValueRow({ label, value, color }: { label: string; value: string; color?: string }): ReactNode {
  return (
    <Row accessible wraps style={[styles.row, styles.valueRow]}>
      <AppText variant="detail">{label}</AppText>
      <AppText color={color} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLOR.border,
  },
  selected: { backgroundColor: COLOR.raised },
  trailing: { maxWidth: '50%' },
  valueRow: { alignContent: 'center', rowGap: 0 },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
