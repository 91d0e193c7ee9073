import { buildDailyLog, MINUTE_MS, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { AppText, Card, Column } from '../common';
import { DutyGrid, type DutyGridProps } from './DutyGrid';

export function GridCard(grid: DutyGridProps): ReactNode {
  return (
    <Card style={styles.card}>
      <DutyGrid {...grid} />
    </Card>
  );
}

/** A titled grid of one day of `events`. */
export function DayGrid({ title, events, date }: { title: string; events: DutyEvent[]; date: string }): ReactNode {
  const log = buildDailyLog(events, date, useLogSettings(), useNow(MINUTE_MS));
  return (
    <Column gap="xs">
      <AppText variant="overline">{title}</AppText>
      <DutyGrid day={log} entries={log.entries} />
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
