import { blocksDriving, DVIR_PARTS, MAX_DVIR_PHOTOS, RefusalError, type Combination } from '@dutyline/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useCombinationDefects } from '../../hooks/useCombinationDefects';
import { navigateBack } from '../../hooks/useDetailPane';
import { useEquipment } from '../../hooks/useDutyView';
import { useNames } from '../../hooks/useNames';
import { useSchemaForm, type SchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useVehicleOptions } from '../../hooks/useVehicles';
import { changeEquipment } from '../../lib/duty-tracking/driverActions';
import {
  dvirFormSchema,
  formatKnownOdometer,
  saveDvir,
  type DvirDraft,
  type DvirFields,
} from '../../lib/dvir/dvirDraft';
import { runInBackground } from '../../utils/logging';
import {
  Badge,
  ConfirmSheet,
  FieldPair,
  FormFooter,
  FormTextField,
  ListCard,
  ScreenLayout,
  SegmentedControl,
  SelectField,
  showToast,
} from '../common';
import { PhotoField } from '../media/PhotoField';
import { TrailerField } from '../vehicles/TrailerField';
import { ChecklistRow } from './ChecklistRow';
import { OnDutyOffer } from './OnDutyOffer';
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
  const selectedVehicleId = useEquipment().vehicleId;
  const { getTruckName } = useNames();
  const [otherCombination, setOtherCombination] = useState<Combination | null>(null);
  const [unsignedFields, setUnsignedFields] = useState<DvirFields | null>(null);

  const form: SchemaForm<DvirDraft, DvirFields> = useSchemaForm({
    schema: dvirFormSchema,
    defaultValues: draft,
    async onSubmit(fields) {
      const unanswered = defects.find(({ id, state }) => state === 'open' && !fields.answerByDefectId[id]);
      if (unanswered) throw new RefusalError('defect_unanswered', `defect ${unanswered.id} needs an answer`);
      const unexplained = defects
        .filter(blocksDriving)
        .find(({ id }) => fields.answerByDefectId[id] === 'repaired' && !fields.repairerByDefectId[id]);
      if (unexplained)
        return form.setError(`repairerByDefectId.${unexplained.id}`, { message: 'required' }, { shouldFocus: true });
      setUnsignedFields(fields);
    },
  });
  const { control, subscribe } = form;
  const { vehicleId, trailerNumbers, type, items, photoKeys } = form.watch();
  const defects = useCombinationDefects({ vehicleId, trailerNumbers });
  const vehicleOptions = useVehicleOptions(vehicleId);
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
    const isOtherTruck = selectedVehicleId !== null && selectedVehicleId !== fields.vehicleId;
    if (isOtherTruck) setOtherCombination({ vehicleId: fields.vehicleId, trailerNumbers: fields.trailerNumbers });
    else navigateBack();
  };

  const changeTruck = (newVehicleId: string): void => {
    form.setValue('vehicleId', newVehicleId, { shouldValidate: true });
    if (newVehicleId !== vehicleId)
      form.setValue('odometer', formatKnownOdometer(services.dutyTracker.getState(), newVehicleId));
  };

  return (
    <ScreenLayout
      title={t('dvir.formTitle')}
      headerAction={
        defectCount > 0 && <Badge color={COLOR.warning} label={t('dvir.defectCount', { count: defectCount })} />
      }
      footer={<FormFooter form={form} submitLabel={t('dvir.signAndSave')} />}
    >
      <OnDutyOffer type={type} />
      <PreviousDefects form={form} defects={defects} />
      <SegmentedControl
        options={[
          { value: 'pre', label: t('dvir.types.pre') },
          { value: 'post', label: t('dvir.types.post') },
        ]}
        value={type}
        onChange={(value) => form.setValue('type', value)}
      />
      <FieldPair>
        <SelectField
          label={t('equipment.truck')}
          options={vehicleOptions}
          value={vehicleId}
          errorCode={form.formState.errors.vehicleId?.message}
          onChange={changeTruck}
        />
        <FormTextField control={control} name="odometer" label={t('pairing.odometer')} inputMode="decimal" />
      </FieldPair>
      <TrailerField control={control} name="trailerNumbers" />
      <ListCard title={t('dvir.checklist')}>
        {DVIR_PARTS.map((part) => (
          <ChecklistRow key={part} form={form} part={part} />
        ))}
      </ListCard>
      <PhotoField
        form={form}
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
      {otherCombination && selectedVehicleId && (
        <ConfirmSheet
          title={t('dvir.switchTitle')}
          text={t('dvir.switchText', { inspected: getTruckName(vehicleId), selected: getTruckName(selectedVehicleId) })}
          confirmLabel={t('dvir.switch')}
          cancelLabel={t('dvir.keepTruck')}
          onConfirm={() => changeEquipment(services, account, otherCombination)}
          onClose={navigateBack}
        />
      )}
    </ScreenLayout>
  );
}
