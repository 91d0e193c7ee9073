import {
  joinDetails,
  joinLines,
  type ImportPreview,
  type ImportRow,
  type SkippedRow,
  type SkipReason,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, ListRow } from '../common';
import { ReceiptRow } from '../fuel/ReceiptRow';

/** Rows that are rightly left out, and need nothing from the user. */
const EXPECTED_REASONS: SkipReason[] = [
  'not_fuel',
  'cancelled',
  'refunded',
  'total_row',
  'already_imported',
  'already_exists',
  'already_invited',
  'inactive',
  'other_kind',
];

export function listFlaggedRows({ rows, skippedRows }: ImportPreview): (ImportRow | SkippedRow)[] {
  return [
    ...skippedRows.filter(({ reason }) => !EXPECTED_REASONS.includes(reason)),
    ...rows.filter(({ warnings }) => warnings.length > 0),
  ];
}

/** Lists what needs attention first. */
export function orderPreviewRows(preview: ImportPreview): (ImportRow | SkippedRow)[] {
  return [
    ...listFlaggedRows(preview),
    ...preview.rows.filter(({ warnings }) => warnings.length === 0),
    ...preview.skippedRows.filter(({ reason }) => EXPECTED_REASONS.includes(reason)),
  ];
}

export function SkippedPreviewRow({ row: { lineNumber, reason, text } }: { row: SkippedRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="remove-circle-outline"
      iconColor={EXPECTED_REASONS.includes(reason) ? COLOR.secondaryText : COLOR.warning}
      title={t('imports.skippedLine', { lineNumber })}
      detail={joinLines(t(`imports.reasons.${reason}`), text)}
    />
  );
}

export function ReadyPreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const warnings = row.warnings.map((warning) => (
    <AppText key={warning} variant="detail" color={COLOR.warning}>
      {t(`imports.warnings.${warning}`)}
    </AppText>
  ));

  switch (row.kind) {
    case 'purchase':
      return (
        <ReceiptRow receipt={row.fields}>
          {row.litres !== undefined && (
            <AppText variant="detail">
              {t('imports.fromLitres', { value: formatter.formatNumber(row.litres, {}) })}
            </AppText>
          )}
          {warnings}
        </ReceiptRow>
      );
    case 'refund':
      return (
        <ReceiptRow receipt={row.fields}>
          <AppText variant="detail" color={COLOR.warning}>
            {t('imports.refundText')}
          </AppText>
        </ReceiptRow>
      );
    case 'truck': {
      const { unitNumber, vin, baseJurisdiction, plate, fuelType, isIftaQualified, description } = row.fields;
      return (
        <ListRow
          title={t('vehicles.truck', { unitNumber })}
          detail={joinDetails(
            vin,
            baseJurisdiction,
            plate,
            t(`fuel.types.${fuelType}`),
            !isIftaQualified && t('imports.notIfta'),
            description,
          )}
        >
          {warnings}
        </ListRow>
      );
    }
    case 'trailer': {
      const { unitNumber, vin, plate, description } = row.fields;
      return (
        <ListRow
          title={t('equipment.trailer', { trailerNumbers: unitNumber })}
          detail={joinDetails(vin, plate, description)}
        />
      );
    }
    case 'driver': {
      const { firstName, lastName, email, licenseState, licenseNumber } = row.fields;
      return (
        <ListRow title={`${lastName}, ${firstName}`} detail={joinDetails(email, licenseState, licenseNumber)}>
          {warnings}
        </ListRow>
      );
    }
  }
}
