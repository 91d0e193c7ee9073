import {
  decodeSensor,
  deviceRoutes,
  joinDetails,
  pairingSchema,
  type Advertisement,
  type DeviceType,
} from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  FormScreen,
  FormTextField,
  ModalSheet,
  useFailureToast,
} from '../../../../src/components/common';
import { DeviceScanList } from '../../../../src/components/devices/DeviceScanList';
import { useDeviceMove } from '../../../../src/components/devices/useDeviceMove';
import { CODE_INPUT } from '../../../../src/constants/inputProps';
import { navigateBack } from '../../../../src/hooks/useDetailPane';
import { useNames } from '../../../../src/hooks/useNames';
import { useSchemaForm } from '../../../../src/hooks/useSchemaForm';
import { useMutationSender } from '../../../../src/hooks/useServerQuery';
import { useServices } from '../../../../src/hooks/useServices';

const isSensor = (advertisement: Advertisement): boolean => decodeSensor(advertisement) !== undefined;
const isOtherNamedDevice = (advertisement: Advertisement): boolean =>
  advertisement.name !== null && !isSensor(advertisement);

export default function PairDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { adapters } = useServices();
  const sendMutation = useMutationSender();
  const { id: vehicleId, type = 'sensor' } = useLocalSearchParams<{ id: string; type?: DeviceType }>();
  const [credentials, setCredentials] = useState<{ id: string; token: string } | null>(null);

  const { pairOrAsk, moveSheet } = useDeviceMove();
  const form = useSchemaForm({
    schema: pairingSchema,
    defaultValues: { id: adapters.createUuid(), vehicleId, type, serial: '', name: '', bleId: null },
    onSubmit: (pairing) =>
      pairOrAsk(pairing, async (allowsMove) =>
        setCredentials(await sendMutation(deviceRoutes.pair, { body: { ...pairing, allowsMove } })),
      ),
  });
  const chooseDevice = (advertisement: Advertisement): void => {
    form.setValue('serial', decodeSensor(advertisement)?.serial ?? advertisement.name ?? '', { shouldValidate: true });
    form.setValue('bleId', advertisement.bleId);
  };
  const shareCredentials = (): Promise<void> =>
    adapters.system.shareText(
      `API_URL=${adapters.httpClient.getUri()}\nVEHICLE_ID=${vehicleId}\nDEVICE_ID=${credentials?.id}\nTOKEN=${credentials?.token}`,
    );

  return (
    <FormScreen
      title={t('devices.pair')}
      subtitle={joinDetails(t(`devices.types.${type}`), useNames().getAssetName(vehicleId))}
      form={form}
      submitLabel={t('devices.confirmPair')}
    >
      <FormTextField
        control={form.control}
        name="serial"
        label={t('devices.serial')}
        hint={t('devices.serialHint')}
        {...CODE_INPUT}
      />
      <FormTextField control={form.control} name="name" label={t('devices.name')} />
      <DeviceScanList isMatch={type === 'sensor' ? isSensor : isOtherNamedDevice} onSelect={chooseDevice} />
      {moveSheet}
      {credentials && (
        <ModalSheet
          title={t('pairing.paired')}
          onClose={navigateBack}
          footer={<Button label={t('common.done')} onPress={navigateBack} />}
        >
          <AppText>{t(type === 'dashcam' || type === 'tracker' ? 'devices.tokenText' : 'devices.phoneText')}</AppText>
          {type !== 'eld' && (
            <Button
              variant="secondary"
              icon="key-outline"
              label={t('devices.shareToken')}
              onPress={() => reportFailure(shareCredentials())}
            />
          )}
        </ModalSheet>
      )}
    </FormScreen>
  );
}
