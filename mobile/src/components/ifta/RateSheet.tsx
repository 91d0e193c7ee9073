import {
  dateSchema,
  getQuarter,
  getQuarterRange,
  iftaRoutes,
  ratePerGallonSchema,
  type IftaLine,
  type IftaReport,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { describeLineName } from '../../lib/ifta/lineText';
import { buildTypedNumberSchema } from '../../utils/typedNumbers';
import { DeleteButton, FormDateField, FormSheet, FormTextField } from '../common';

// A rate is under 5, so a comma in it is always a decimal separator.
const typedRateSchema = buildTypedNumberSchema(ratePerGallonSchema, ',');
const schema = z.object({
  ratePerGallon: typedRateSchema,
  surchargePerGallon: typedRateSchema,
  effectiveFrom: dateSchema,
});

/** A new date moves a mid-quarter rate of the company's own. For any other rate, it adds one from that date. */
export function RateSheet({
  report: { quarter, midQuarterRates },
  line,
  onClose,
}: {
  report: IftaReport;
  line: Pick<IftaLine, 'code' | 'fuelType' | 'rate'>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const { code: jurisdiction, fuelType, rate } = line;
  const movableRate = midQuarterRates.find(
    (own) =>
      own.jurisdiction === jurisdiction && own.fuelType === fuelType && own.effectiveFrom === rate?.effectiveFrom,
  );
  const form = useSchemaForm({
    schema: schema.refine(({ effectiveFrom }) => getQuarter(effectiveFrom) === quarter, {
      path: ['effectiveFrom'],
      error: 'date_outside_quarter',
    }),
    defaultValues: {
      ratePerGallon: String(rate?.ratePerGallon ?? ''),
      surchargePerGallon: String(rate?.surchargePerGallon ?? 0),
      effectiveFrom: rate?.effectiveFrom ?? getQuarterRange(quarter).firstDate,
    },
    onSubmit: (fields) =>
      sendMutation(iftaRoutes.saveRate, {
        body: { ...fields, jurisdiction, fuelType, previousEffectiveFrom: movableRate?.effectiveFrom },
      }).then(onClose),
  });

  return (
    <FormSheet title={describeLineName(t, line)} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormTextField control={form.control} name="ratePerGallon" label={t('ifta.rate')} inputMode="decimal" />
      <FormTextField control={form.control} name="surchargePerGallon" label={t('ifta.surcharge')} inputMode="decimal" />
      <FormDateField control={form.control} name="effectiveFrom" label={t('ifta.effectiveFrom')} />
      {movableRate && (
        <DeleteButton
          title={t('ifta.deleteRate')}
          text={t('ifta.deleteRateText')}
          onDelete={() =>
            sendMutation(iftaRoutes.deleteRate, {
              query: { jurisdiction, fuelType, effectiveFrom: movableRate.effectiveFrom },
            }).then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
