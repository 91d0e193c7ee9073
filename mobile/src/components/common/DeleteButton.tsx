import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteButtonProps {
  title: string;
  /** Names the consequence. */
  text: string;
  onDelete: () => Promise<unknown>;
}

/** A button that asks for confirmation before it deletes. */
export function DeleteButton({ title, text, onDelete }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="destructive" label={t('common.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={title}
          text={text}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
