import {
  adjustmentSchema,
  getQuarter,
  getQuarterRange,
  iftaRoutes,
  type MileageAdjustment,
  type MileageGap,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { useAllVehicleOptions } from '../../hooks/useVehicles';
import { buildTypedNumberSchema } from '../../utils/typedNumbers';
import {
  AppText,
  FieldPair,
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  JURISDICTION_OPTIONS,
} from '../common';

interface AdjustmentSheetProps {
  quarter: string;
  /** The kind, and any known fields. */
  initial: Pick<MileageAdjustment, 'kind'> & Partial<MileageAdjustment>;
  /** Its miles can be allocated in any of its quarters. */
  sharedGap?: MileageGap;
  onClose: () => void;
}

export function AdjustmentSheet({ quarter, initial, sharedGap, onClose }: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const { createUuid } = useServices().adapters;
  const miles = buildTypedNumberSchema(
    adjustmentSchema.shape.miles.max(sharedGap?.miles ?? initial.miles ?? Infinity),
    useFormatter().getDecimalSeparator(),
  );
  const isInSharedGap = (date: string): boolean =>
    sharedGap !== undefined && date >= sharedGap.firstDate && date <= sharedGap.lastDate;
  const form = useSchemaForm({
    schema: adjustmentSchema
      .extend({ miles })
      .refine(({ date }) => getQuarter(date) === quarter || isInSharedGap(date), {
        path: ['date'],
        error: 'date_outside_quarter',
      }),
    defaultValues: {
      id: createUuid(),
      date: getQuarterRange(quarter).firstDate,
      jurisdiction: '',
      reason: '',
      ...initial,
      miles: String(initial.miles ?? ''),
    },
    onSubmit: (body) => sendMutation(iftaRoutes.addAdjustment, { body }).then(onClose),
  });

  return (
    <FormSheet
      title={t(`ifta.adjustments.${initial.kind}.title`)}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <AppText variant="detail">{t(`ifta.adjustments.${initial.kind}.text`)}</AppText>
      <FormSelectField
        control={form.control}
        name="vehicleId"
        label={t('equipment.truck')}
        options={useAllVehicleOptions()}
      />
      <FormSelectField
        control={form.control}
        name="jurisdiction"
        label={t('fuel.jurisdiction')}
        options={JURISDICTION_OPTIONS}
      />
      <FieldPair>
        <FormTextField control={form.control} name="miles" label={t('planner.miles')} inputMode="decimal" />
        <FormDateField control={form.control} name="date" label={t('fuel.date')} />
      </FieldPair>
      <FormTextField control={form.control} name="reason" label={t('ifta.reason')} />
    </FormSheet>
  );
}
