import { MAX_DVIR_PHOTOS, RefusalError } from '@dutyline/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT } from '../../constants/inputProps';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { navigateBack } from '../../hooks/useDetailPane';
import { useSchemaForm, type SchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useVehicleDefects } from '../../hooks/useVehicleDefects';
import { useVehicleOptions } from '../../hooks/useVehicles';
import { dvirFormSchema, saveDvir, type DvirDraft, type DvirFields } from '../../lib/dvir/dvirDraft';
import { runInBackground } from '../../utils/logging';
import {
  Badge,
  FieldPair,
  FormFooter,
  FormSelectField,
  FormTextField,
  ListCard,
  ScreenLayout,
  SegmentedControl,
  showToast,
} from '../common';
import { PhotoField } from '../media/PhotoField';
import { ChecklistRow } from './ChecklistRow';
import { PreviousDefects } from './PreviousDefects';
import { SignatureSheet } from './SignatureSheet';

export function DvirForm({
  draft,
  onChangeDraft,
}: {
  draft: DvirDraft;
  onChangeDraft: (draft: DvirDraft) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const vehicleOptions = useVehicleOptions();
  const [unsignedFields, setUnsignedFields] = useState<DvirFields | null>(null);

  const form: SchemaForm<DvirDraft, DvirFields> = useSchemaForm({
    schema: dvirFormSchema,
    defaultValues: draft,
    async onSubmit(fields) {
      const unanswered = defects.find(({ id, state }) => state === 'open' && !fields.answerByDefectId[id]);
      if (unanswered) throw new RefusalError('defect_unanswered', `defect ${unanswered.id} needs an answer`);
      setUnsignedFields(fields);
    },
  });
  const { control, subscribe } = form;
  const { vehicleId, type, items, photoKeys } = form.watch();
  const defects = useVehicleDefects(vehicleId);
  const defectCount = items.filter(({ ok }) => !ok).length;

  const storeDraft = useEffectEvent((values: DvirDraft) =>
    runInBackground(services.adapters.logger, 'storing the DVIR draft', onChangeDraft(values)),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values, name }) => name && storeDraft(values) }),
    [subscribe],
  );

  const signReport = async (fields: DvirFields, signature: string): Promise<void> => {
    await saveDvir(services, account, fields, defects, signature);
    setUnsignedFields(null);
    showToast(t('common.saved'));
    navigateBack();
  };

  return (
    <ScreenLayout
      title={t('dvir.formTitle')}
      headerAction={
        defectCount > 0 && <Badge color={COLOR.warning} label={t('dvir.defectCount', { count: defectCount })} />
      }
      footer={<FormFooter form={form} submitLabel={t('dvir.signAndSave')} />}
    >
      <PreviousDefects form={form} defects={defects} />
      <SegmentedControl
        options={[
          { value: 'pre', label: t('dvir.types.pre') },
          { value: 'post', label: t('dvir.types.post') },
        ]}
        value={type}
        onChange={(value) => form.setValue('type', value)}
      />
      <FormSelectField control={control} name="vehicleId" label={t('equipment.truck')} options={vehicleOptions} />
      <FieldPair>
        <FormTextField control={control} name="trailerNumbers" label={t('equipment.trailers')} {...CODE_INPUT} />
        <FormTextField control={control} name="odometer" label={t('pairing.odometer')} inputMode="decimal" />
      </FieldPair>
      <ListCard title={t('dvir.checklist')}>
        {items.map(({ part }, index) => (
          <ChecklistRow key={part} form={form} index={index} />
        ))}
      </ListCard>
      <PhotoField
        formName="dvir"
        photoKeys={photoKeys}
        maxCount={MAX_DVIR_PHOTOS}
        onChange={(keys) => form.setValue('photoKeys', keys)}
      />
      {unsignedFields && (
        <SignatureSheet
          defectCount={defectCount}
          onSign={(signature) => signReport(unsignedFields, signature)}
          onClose={() => setUnsignedFields(null)}
        />
      )}
    </ScreenLayout>
  );
}
