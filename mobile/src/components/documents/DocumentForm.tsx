import {
  DOCUMENT_TYPES,
  documentFieldsSchema,
  formatTown,
  joinDetails,
  MAX_DOCUMENT_PHOTOS,
  roundCoordinates,
  toTimestamp,
  type DocumentFields,
  type SupportingDocument,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useEquipment } from '../../hooks/useDutyView';
import { useFormatter } from '../../hooks/useFormatter';
import { useDriverOptions, useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useVehicleOptions } from '../../hooks/useVehicles';
import { saveDocument } from '../../lib/documents/documentActions';
import {
  ChipRow,
  DateTimeField,
  FieldPair,
  FormSelectField,
  FormSheet,
  FormTextField,
  FormTownField,
  ListCard,
  showToast,
  SwitchRow,
} from '../common';
import { PhotoField } from '../media/PhotoField';

interface DocumentFormProps {
  /** Absent on a manager's screen, which asks for the driver. */
  driverId?: string;
  previous?: SupportingDocument;
  initialType?: DocumentFields['type'];
  onClose: () => void;
}

export function DocumentForm({
  driverId,
  previous,
  initialType = 'bill_of_lading',
  onClose,
}: DocumentFormProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const { user } = useAccount();
  const { getTruckName } = useNames();
  const equipment = useEquipment();
  const driverOptions = useDriverOptions();
  const fix = useCurrentFix().data;
  const nowMs = useNow();
  const isNewPhoto = driverId !== undefined && !previous;
  const photoLocation = isNewPhoto && fix ? { name: formatTown(fix), ...roundCoordinates(fix, 1) } : null;

  const form = useSchemaForm({
    schema: documentFieldsSchema.refine(({ at }) => Date.parse(at) <= services.clock.now(), {
      path: ['at'],
      error: 'event_in_future',
    }),
    defaultValues: {
      driverId,
      vehicleId: isNewPhoto ? equipment.vehicleId : null,
      shippingDocument: isNewPhoto ? equipment.shippingDocument : '',
      type: initialType,
      at: toTimestamp(nowMs),
      location: null,
      isTranscribed: false,
      note: '',
      photoKeys: [],
      ...documentFieldsSchema.safeParse(previous).data,
    },
    async onSubmit(fields) {
      const location = fields.isTranscribed ? fields.location : (photoLocation ?? fields.location);
      await saveDocument(services, user.id, { ...fields, location, date: formatter.getLogDate(fields.at) }, previous);
      showToast(t('documents.saved'));
      onClose();
    },
  });
  const {
    control,
    setValue,
    formState: { errors },
  } = form;
  const [type, at, location, isTranscribed, photoKeys, vehicleId] = form.watch([
    'type',
    'at',
    'location',
    'isTranscribed',
    'photoKeys',
    'vehicleId',
  ]);
  const vehicleOptions = useVehicleOptions(vehicleId);

  return (
    <FormSheet
      title={t(previous ? 'documents.correct' : 'documents.add')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ChipRow
        options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }))}
        value={type}
        onSelect={(value) => setValue('type', value)}
      />
      <PhotoField
        form={form}
        formName={`document ${previous?.id ?? 'new'}`}
        photoKeys={photoKeys}
        maxCount={MAX_DOCUMENT_PHOTOS}
        errorCode={errors.photoKeys?.message}
        onChange={(keys) => setValue('photoKeys', keys, { shouldDirty: true, shouldValidate: true })}
      />
      {driverId === undefined && (
        <FieldPair>
          <FormSelectField control={control} name="driverId" label={t('roles.driver')} options={driverOptions} />
          <FormSelectField
            control={control}
            name="vehicleId"
            label={t('equipment.truck')}
            options={[{ value: null, label: t('equipment.noTruck') }, ...vehicleOptions]}
          />
        </FieldPair>
      )}
      <FormTextField control={control} name="shippingDocument" label={t('equipment.shippingDocument')} />
      <ListCard>
        <SwitchRow
          title={t('documents.transcribe')}
          detail={
            isTranscribed
              ? undefined
              : joinDetails(
                  formatter.formatDateTime(at),
                  (photoLocation ?? location)?.name,
                  vehicleId && getTruckName(vehicleId),
                )
          }
          value={isTranscribed}
          onChange={(value) => setValue('isTranscribed', value)}
        />
      </ListCard>
      {isTranscribed && (
        <>
          <DateTimeField
            label={t('documents.time')}
            dateLabel={t('fuel.date')}
            valueMs={Date.parse(at)}
            maximumMs={nowMs}
            errorCode={errors.at?.message}
            onSelect={(valueMs) => setValue('at', toTimestamp(valueMs), { shouldValidate: true })}
          />
          <FormTownField control={control} name="location" label={t('towns.search')} />
        </>
      )}
      <FormTextField control={control} name="note" label={t('status.note')} placeholder={t('common.optional')} />
    </FormSheet>
  );
}
