import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import type { Option } from '../../utils/Option';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface ChipRowProps<Value> {
  options: Option<Value>[];
  /** Omit it for chips that insert a value and keep no selection. */
  value?: Value;
  onSelect: (value: Value) => void;
}

/** One horizontally scrolling line of filters or presets. */
export function ChipRow<Value>({ options, value, onSelect }: ChipRowProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          aria-label={option.label}
          aria-selected={option.value === value}
          onPress={() => onSelect(option.value)}
        >
          <Badge label={option.label} color={option.color ?? COLOR.accent} isFilled={option.value === value} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

export function PresetChips({
  presets,
  onSelect,
}: {
  presets: string[];
  onSelect: (preset: string) => void;
}): ReactNode {
  return <ChipRow options={presets.map((label) => ({ value: label, label }))} onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
