import { addDays, getDayStartMs, getLogDate, type DateRange } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTimezone } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface PeriodNavigatorProps {
  range: DateRange;
  title: string;
  subtitle?: string;
  labels: { previous: string; next: string; choose: string };
  /** The last date that can be shown. By default it is today. */
  lastDate?: string;
  /** Receives a date within the period to show. */
  onChange: (date: string) => void;
}

/** Steps through days, weeks or quarters up to the present one, and opens the date picker. */
export function PeriodNavigator({
  range,
  title,
  subtitle,
  labels,
  lastDate,
  onChange,
}: PeriodNavigatorProps): ReactNode {
  const { DateTimePicker } = useServices().adapters;
  const timezone = useTimezone();
  const nowMs = useNow();
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <Row gap="xs" style={styles.navigator}>
      <IconButton icon="chevron-back" label={labels.previous} onPress={() => onChange(addDays(range.firstDate, -1))} />
      <Touchable aria-label={`${labels.choose}: ${title}`} onPress={() => setIsPickingDate(true)} style={styles.title}>
        <Row justify="center">
          <AppText variant="heading" isCentered>
            {title}
          </AppText>
          <Icon name="calendar-outline" size="small" />
        </Row>
        {subtitle !== undefined && (
          <AppText variant="detail" isCentered>
            {subtitle}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={labels.next}
        disabled={range.lastDate >= (lastDate ?? getLogDate(nowMs, timezone))}
        onPress={() => onChange(addDays(range.lastDate, 1))}
      />
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          title={labels.choose}
          valueMs={getDayStartMs(range.firstDate, timezone)}
          maximumMs={nowMs}
          timezone={timezone}
          onSelect={(valueMs) => onChange(getLogDate(valueMs, timezone))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ navigator: { marginHorizontal: -SPACING.md }, title: { flex: 1 } });
