import { PAPER_COLOR } from '@dutyline/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CORNER, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { Touchable } from '../common';
import { PaperText } from './PaperText';

export function DayTabs({
  dates,
  value,
  onChange,
}: {
  dates: string[];
  value: string;
  onChange: (date: string) => void;
}): ReactNode {
  const formatter = useFormatter();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {dates.map((date) => {
        const color = date === value ? PAPER_COLOR.background : PAPER_COLOR.text;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={formatter.formatDate(date)}
            aria-selected={date === value}
            onPress={() => onChange(date)}
            style={[styles.tab, date === value && styles.selected]}
          >
            <PaperText variant="axis" color={color}>
              {formatter.formatDate(date, { weekday: 'short' })}
            </PaperText>
            <PaperText variant="emphasis" color={color}>
              {formatter.formatDate(date, { day: 'numeric' })}
            </PaperText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  tabs: { flexGrow: 1, justifyContent: 'center' },
  tab: {
    minHeight: 54,
    alignItems: 'center',
    backgroundColor: PAPER_COLOR.raised,
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: PAPER_COLOR.background,
  },
  selected: { backgroundColor: PAPER_COLOR.text },
});
