import { logImportRoutes, type LogImport } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMutationSender, useRequestSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { Button, ConfirmSheet, ErrorNotice, Row } from '../common';
import { LogFileSheet } from './LogFileSheet';

/** A stored import. Its driver answers or undoes it, and a manager can withdraw it while it waits. */
export function LogImportSheet({ logImport, onClose }: { logImport: LogImport; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const sendRequest = useRequestSender();
  const sendMutation = useMutationSender();
  const [isUndoing, setIsUndoing] = useState(false);
  const { id, state, driverId, days } = logImport;
  const isOwnLog = useAccount().user.id === driverId;
  const canUndo = state === (isOwnLog ? 'accepted' : 'pending');

  const answering = useAsyncAction((isAccepted: boolean) =>
    sendMutation(logImportRoutes.answer, { params: { id }, body: { isAccepted } }).then(onClose),
  );
  const sharing = useAsyncAction(async () => {
    const { text } = await sendRequest(logImportRoutes.getFile, { params: { id } });
    await documents.shareCsv(`Imported-ELD-file-${days[0]?.date}.csv`, text);
  });

  const footer = (
    <>
      <ErrorNotice error={answering.error ?? sharing.error} />
      {state === 'pending' && isOwnLog && (
        <Row>
          <Button
            grows
            variant="secondary"
            label={t('editRequests.reject')}
            disabled={answering.isRunning}
            onPress={() => answering.run(false)}
          />
          <Button
            grows
            label={t('editRequests.accept')}
            isBusy={answering.isRunning}
            onPress={() => answering.run(true)}
          />
        </Row>
      )}
      {canUndo && <Button variant="destructive" label={t('imports.undo')} onPress={() => setIsUndoing(true)} />}
    </>
  );
  return (
    <LogFileSheet preview={logImport} footer={footer} onClose={onClose}>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('logImports.shareFile')}
        isBusy={sharing.isRunning}
        onPress={sharing.run}
      />
      {isUndoing && (
        <ConfirmSheet
          isDestructive
          title={t('imports.undoTitle')}
          text={t('logImports.undoText')}
          confirmLabel={t('imports.confirmUndo')}
          onConfirm={() => sendMutation(logImportRoutes.undo, { params: { id } }).then(onClose)}
          onClose={() => setIsUndoing(false)}
        />
      )}
    </LogFileSheet>
  );
}
