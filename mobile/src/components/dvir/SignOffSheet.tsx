import { dvirRoutes, serviceCostSchema, type Defect } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { describeDefect } from '../../lib/defects/defects';
import { allowEmptyText, buildTypedNumberSchema } from '../../utils/typedNumbers';
import { AppText, FieldPair, FormSheet, FormTextField, SegmentedControl } from '../common';

const signOffSchema = dvirRoutes.signOff.body.extend({
  cost: allowEmptyText(buildTypedNumberSchema(serviceCostSchema)),
});

export function SignOffSheet({ defect, onClose }: { defect: Defect; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const form = useSchemaForm({
    schema: signOffSchema,
    defaultValues: { state: 'repaired', note: '', repairedBy: defect.certification?.repairedBy ?? '', cost: '' },
    async onSubmit(fields) {
      const body = fields.state === 'repaired' ? fields : { state: fields.state, note: fields.note };
      await sendMutation(dvirRoutes.signOff, { params: { id: defect.id }, body });
      onClose();
    },
  });
  const state = form.watch('state');
  return (
    <FormSheet title={t('dvir.signOff')} form={form} submitLabel={t('dvir.confirmSignOff')} onClose={onClose}>
      <AppText>{describeDefect(t, defect)}</AppText>
      <SegmentedControl
        options={[
          { value: 'repaired', label: t('dvir.answers.repaired') },
          { value: 'not_needed', label: t('dvir.answers.not_needed') },
        ]}
        value={state}
        onChange={(value) => form.setValue('state', value)}
      />
      <FormTextField control={form.control} name="note" label={t('dvir.signOffNote')} />
      {(state === 'repaired' || form.hasInvalidFields) && (
        <FieldPair>
          <FormTextField
            control={form.control}
            name="repairedBy"
            label={t('maintenance.performedBy')}
            autoCapitalize="words"
          />
          <FormTextField control={form.control} name="cost" label={t('maintenance.cost')} inputMode="decimal" />
        </FieldPair>
      )}
    </FormSheet>
  );
}
