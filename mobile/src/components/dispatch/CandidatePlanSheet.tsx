import { parseTimeRange, tripMilesSchema, type DispatchCandidate } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useNames } from '../../hooks/useNames';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { buildTypedNumberSchema } from '../../utils/typedNumbers';
import { FormSheet, FormTextField } from '../common';
import { PlanSchedule } from '../planner/PlanSchedule';

interface CandidatePlanSheetProps {
  candidate: DispatchCandidate;
  onChangeMiles: (miles: number) => void;
  onClose: () => void;
}

export function CandidatePlanSheet({
  candidate: { driverId, emptyMiles, steps },
  onChangeMiles,
  onClose,
}: CandidatePlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: z.object({ miles: buildTypedNumberSchema(tripMilesSchema) }),
    defaultValues: { miles: String(emptyMiles ?? '') },
    async onSubmit({ miles }) {
      onChangeMiles(miles);
      onClose();
    },
  });
  return (
    <FormSheet
      title={useNames().getDriverName(driverId)}
      form={form}
      submitLabel={t('dispatch.planAgain')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="miles"
        label={t('dispatch.milesToPickup')}
        hint={t('dispatch.estimateHint')}
        inputMode="decimal"
      />
      <PlanSchedule steps={steps.map((step) => ({ status: step.status, ...parseTimeRange(step) }))} />
    </FormSheet>
  );
}
