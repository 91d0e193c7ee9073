import { joinDetails, type DutyStatus } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, getTintStyle, SPACING, STATUS_COLOR } from '../../constants/theme';
import { AppText, Badge } from '../common';

export function StatusBadge({ status }: { status: DutyStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={joinDetails(status, t(`status.names.${status}`))} color={STATUS_COLOR[status]} />;
}

/** The status abbreviation at the start of a list row. */
export function StatusTag({ status }: { status: DutyStatus }): ReactNode {
  return (
    <View style={[styles.tag, getTintStyle(STATUS_COLOR[status])]}>
      <AppText variant="badge" color={STATUS_COLOR[status]} isCentered>
        {status}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tag: { minWidth: 44, paddingVertical: SPACING.sm, borderRadius: CORNER.control } });
