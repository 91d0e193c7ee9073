import { HOUR_MS, toTimestamp } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useOwnTransfers } from '../../hooks/useInspection';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { requestTransfer } from '../../lib/inspection/inspectionActions';
import { joinDetails } from '../../utils/formatters';
import { Button, ModalSheet, Touchable } from '../common';
import { PaperText } from '../inspection/PaperText';
import { TransferNotice } from './TransferNotice';
import { TransferSheet } from './TransferSheet';

export function RoadsideTransferButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const [step, setStep] = useState<'closed' | 'form' | 'result'>('closed');
  const sinceAt = toTimestamp(useNow() - HOUR_MS);
  const transfer = useOwnTransfers().data?.find(
    ({ state, requestedAt }) => state === 'queued' || requestedAt > sinceAt,
  );

  return (
    <>
      {transfer && (
        <Touchable onPress={() => setStep('result')}>
          <PaperText variant="emphasis" isCentered>
            {joinDetails(
              t('transfers.transfer'),
              t(`transfers.states.${transfer.syncState === 'failed' ? 'failed' : transfer.state}`),
            )}
          </PaperText>
        </Touchable>
      )}
      <Button variant="paper" label={t('transfers.transfer')} onPress={() => setStep('form')} />
      {step === 'form' && (
        <TransferSheet
          onSubmit={(fields) => requestTransfer(services, account, fields).then(() => setStep('result'))}
          onClose={() => setStep('closed')}
        />
      )}
      {step === 'result' && transfer && (
        <ModalSheet title={t('transfers.transfer')} onClose={() => setStep('closed')}>
          <TransferNotice transfer={transfer} syncState={transfer.syncState} />
        </ModalSheet>
      )}
    </>
  );
}
