import { SENSOR_UNITS, sensorRoutes, sensorValueSchema, thresholdsSchema, type SensorLimits } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SIGNED_NUMBER_INPUT } from '../../constants/inputProps';
import { useConcurrentEdit } from '../../hooks/useConcurrentEdit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { allowEmptyText, buildTypedNumberSchema } from '../../utils/typedNumbers';
import { AppText, FieldPair, FormFooter, FormTextField, ListCard, showToast, SwitchRow } from '../common';

const typedLimitSchema = allowEmptyText(buildTypedNumberSchema(sensorValueSchema, ','));
const schema = z.object({ minimum: typedLimitSchema, maximum: typedLimitSchema }).pipe(thresholdsSchema);

interface ThresholdFormProps {
  limits: SensorLimits;
  onSaved: () => void;
}

export function ThresholdForm({
  limits: { deviceId, kind, minimum, maximum },
  onSaved,
}: ThresholdFormProps): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const saveEdit = useConcurrentEdit({ minimum, maximum });
  const form = useSchemaForm({
    schema,
    defaultValues: { minimum: String(minimum ?? ''), maximum: String(maximum ?? '') },
    async onSubmit(thresholds) {
      await saveEdit(thresholds, (body) =>
        sendMutation(sensorRoutes.setThresholds, { params: { id: deviceId, kind }, body }),
      );
      showToast(t('common.saved'));
      onSaved();
    },
  });
  const unit = SENSOR_UNITS[kind];

  return (
    <>
      {kind === 'door' ? (
        <ListCard>
          <SwitchRow
            title={t('sensors.alertWhenOpen')}
            value={form.watch('maximum') === '0'}
            onChange={(isOn) => form.setValue('maximum', isOn ? '0' : '')}
          />
        </ListCard>
      ) : (
        <FieldPair>
          <FormTextField
            control={form.control}
            name="minimum"
            label={`${t('sensors.minimum')} ${unit}`}
            placeholder={t('sensors.noLimit')}
            {...SIGNED_NUMBER_INPUT}
          />
          <FormTextField
            control={form.control}
            name="maximum"
            label={`${t('sensors.maximum')} ${unit}`}
            placeholder={t('sensors.noLimit')}
            {...SIGNED_NUMBER_INPUT}
          />
        </FieldPair>
      )}
      <AppText variant="detail">{t('sensors.alertText')}</AppText>
      <FormFooter form={form} submitLabel={t('common.save')} />
    </>
  );
}
