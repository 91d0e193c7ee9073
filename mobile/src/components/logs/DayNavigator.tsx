import { addDays, getDayStartMs, getLogDate } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { joinDetails } from '../../utils/formatters';
import { AppText, Icon, IconButton, Row, Touchable } from '../common';

export function DayNavigator({
  date,
  drivenMiles,
  onChange,
}: {
  date: string;
  drivenMiles: number;
  onChange: (date: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { DateTimePicker } = useServices().adapters;
  const { timezone } = useAccount().company;
  const nowMs = useNow();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const dateText = formatter.formatDate(date, { weekday: 'long', month: 'short', day: 'numeric' });

  return (
    <Row gap="xs" style={styles.navigator}>
      <IconButton icon="chevron-back" label={t('logs.previousDay')} onPress={() => onChange(addDays(date, -1))} />
      <Touchable
        aria-label={`${t('logs.chooseDate')}: ${dateText}`}
        onPress={() => setIsPickingDate(true)}
        style={styles.date}
      >
        <Row justify="center">
          <AppText variant="heading" isCentered>
            {dateText}
          </AppText>
          <Icon name="calendar-outline" size="small" />
        </Row>
        <AppText variant="detail" isCentered>
          {joinDetails(t(`timezones.${timezone}`), drivenMiles > 0 && formatter.formatMiles(drivenMiles))}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('logs.nextDay')}
        disabled={date >= getLogDate(nowMs, timezone)}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          title={t('logs.chooseDate')}
          valueMs={getDayStartMs(date, timezone)}
          maximumMs={nowMs}
          timezone={timezone}
          onSelect={(valueMs) => onChange(getLogDate(valueMs, timezone))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  navigator: { marginHorizontal: -SPACING.md, paddingTop: SPACING.xs },
  date: { flex: 1 },
});
