import { DAY_MS, getFullName, HOUR_MS, joinDetails, type Transfer } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useOwnTransfers } from '../../hooks/useInspection';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { requestTransfer } from '../../lib/inspection/inspectionActions';
import { Button, ModalSheet, Touchable } from '../common';
import { PaperText } from '../inspection/PaperText';
import { TransferNotice } from './TransferNotice';
import { TransferSheet } from './TransferSheet';

/** How long the result stays on the screen. An old success could pass for the present officer's transfer. */
const RESULT_DURATION_MS = { queued: Infinity, sent: HOUR_MS, failed: DAY_MS };

function isResultShown({ state, requestedAt, completedAt }: Transfer, nowMs: number): boolean {
  return nowMs - Date.parse(completedAt ?? requestedAt) < RESULT_DURATION_MS[state];
}

export function RoadsideTransferButton({ isLogEmpty }: { isLogEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const [step, setStep] = useState<'closed' | 'form' | 'result'>('closed');
  const nowMs = useNow();
  const [latestTransfer] = useOwnTransfers().data ?? [];
  const transfer = latestTransfer && isResultShown(latestTransfer, nowMs) ? latestTransfer : undefined;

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
          emptyNames={isLogEmpty ? [getFullName(account.user)] : []}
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
