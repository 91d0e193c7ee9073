import { mergeSamples, type EngineSample } from '@dutyline/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { openEngineConnection } from '../../lib/engine-link/openEngineConnection';
import { AppText, Button, ModalSheet, Notice, ProgressText } from '../common';
import { UnitConfirmationSheet, type UnitPairingProps } from './UnitConfirmationSheet';

/** Connects to a scanned unit, and asks for confirmation once it has delivered engine data. */
export function UnitPairingSheet(props: UnitPairingProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { bleId, name } = props.advertisement;
  const [sample, setSample] = useState<EngineSample>({});
  const [hasFailed, setHasFailed] = useState(false);
  const hasEngineData = sample.speedMph !== undefined;

  useEffect(() => {
    if (hasFailed || hasEngineData) return;
    return openEngineConnection(
      services,
      { bleId },
      {
        onSample: (next) => setSample((previous) => mergeSamples([previous, next])),
        onDisconnect: () => setHasFailed(true),
      },
    );
  }, [services, bleId, hasFailed, hasEngineData]);

  if (hasEngineData) return <UnitConfirmationSheet {...props} sample={sample} />;
  return (
    <ModalSheet title={name ?? t('pairing.unnamed')} onClose={props.onClose}>
      {hasFailed ? (
        <Notice tone="error" text={t('pairing.connectFailed')}>
          <Button variant="secondary" label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </Notice>
      ) : (
        <ProgressText text={t('pairing.connecting')} />
      )}
      <AppText variant="detail">{t('pairing.connectingHint')}</AppText>
    </ModalSheet>
  );
}
