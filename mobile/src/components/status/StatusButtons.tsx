import { DUTY_STATUSES, type DutyStatus } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, CORNER, STATUS_COLOR } from '../../constants/theme';
import { AppText, CARD_SURFACE, Row, Touchable } from '../common';

export function StatusButtons({
  currentStatus,
  onSelect,
}: {
  currentStatus: DutyStatus | undefined;
  onSelect: (status: DutyStatus) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" justify="space-between">
      {DUTY_STATUSES.map((status) => {
        const isCurrent = status === currentStatus;
        return (
          <Touchable
            key={status}
            aria-label={t(`status.names.${status}`)}
            aria-selected={isCurrent}
            onPress={() => onSelect(status)}
            style={[CARD_SURFACE, styles.button, isCurrent && { backgroundColor: STATUS_COLOR[status] }]}
          >
            <AppText
              variant="emphasis"
              maxFontSizeMultiplier={1.2}
              color={isCurrent ? COLOR.inverseText : STATUS_COLOR[status]}
              isCentered
            >
              {status}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, maxWidth: 64, aspectRatio: 1, borderRadius: CORNER.pill } });
