import { DUTY_STATUSES, type DutyStatus } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, CORNER, getTintStyle, SPACING, STATUS_COLOR } from '../../constants/theme';
import { AppText, Row, Touchable } from '../common';

export function StatusPicker({
  value,
  onChange,
}: {
  value: DutyStatus;
  onChange: (status: DutyStatus) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" align="stretch" wraps>
      {DUTY_STATUSES.map((status) => {
        const color = STATUS_COLOR[status];
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={t(`status.names.${status}`)}
            aria-checked={status === value}
            onPress={() => onChange(status)}
            style={[styles.tile, status === value && { ...getTintStyle(color), borderColor: color }]}
          >
            <AppText variant="heading" color={color}>
              {status}
            </AppText>
            <AppText variant="detail" maxFontSizeMultiplier={1.1} isCentered>
              {t(`status.names.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: COLOR.raised,
    borderColor: COLOR.border,
    borderWidth: 1,
    borderRadius: CORNER.card,
  },
});
