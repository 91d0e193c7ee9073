import { RefusalError } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText, Button, ErrorNotice, ModalSheet, Row } from '../common';
import { SignaturePad } from './SignaturePad';

export function SignatureSheet({
  defectCount,
  onSign,
  onClose,
}: {
  defectCount: number;
  onSign: (signature: string) => Promise<void>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [path, setPath] = useState('');
  const signing = useAsyncAction(async () => {
    if (!path.includes('L')) throw new RefusalError('signature_required', 'the signature must contain a stroke');
    await onSign(path);
  });

  // The pad is in the footer, because the sheet's scroll view would take its touches.
  const footer = (
    <>
      <SignaturePad path={path} onChange={setPath} />
      <ErrorNotice error={signing.error} />
      <Row>
        <Button grows variant="secondary" label={t('dvir.clearSignature')} onPress={() => setPath('')} />
        <Button grows label={t('dvir.save')} isBusy={signing.isRunning} onPress={signing.run} />
      </Row>
    </>
  );

  return (
    <ModalSheet title={t('dvir.signTitle')} onClose={onClose} footer={footer}>
      <AppText>{defectCount > 0 ? t('dvir.statement', { count: defectCount }) : t('dvir.cleanStatement')}</AppText>
    </ModalSheet>
  );
}
