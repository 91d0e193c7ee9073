import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, CORNER, SPACING, TOUCH_TARGET } from '../../constants/theme';
import type { Option } from '../../utils/Option';
import { AppText } from './AppText';
import { CARD_SURFACE } from './Card';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<const Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={[CARD_SURFACE, styles.track]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length === 2 && styles.halfWidth, isSelected && styles.selected]}
          >
            <AppText
              variant={options.length > 2 ? 'badge' : 'emphasis'}
              color={isSelected ? COLOR.text : COLOR.secondaryText}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TOUCH_TARGET / 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: CORNER.pill,
    borderWidth: SPACING.xs,
    borderColor: COLOR.card,
  },
  halfWidth: { flexBasis: 0 },
  selected: { backgroundColor: COLOR.border },
});
