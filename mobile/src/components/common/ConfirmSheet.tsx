import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { ErrorNotice } from './Notice';

interface ConfirmSheetProps {
  title: string;
  /** Names the consequence. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when it succeeds, and shows the error when it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  const footer = (
    <>
      <ErrorNotice error={confirmation.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <ModalSheet title={title} onClose={onClose} footer={footer}>
      <AppText>{text}</AppText>
      {children}
    </ModalSheet>
  );
}
