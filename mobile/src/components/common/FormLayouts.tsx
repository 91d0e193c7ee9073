import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { AppText } from './AppText';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { ErrorNotice } from './Notice';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';

interface FormProps {
  form: FormStatus;
  submitLabel: string;
  isDestructive?: boolean;
}

export function FormFooter({
  form: { submission, hasInvalidFields },
  submitLabel,
  isDestructive,
}: FormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={submission.error} />
      {hasInvalidFields && (
        <AppText variant="detail" color={COLOR.error} isCentered>
          {t('common.checkFields')}
        </AppText>
      )}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
}

export function DiscardSheet({ onDiscard, onClose }: { onDiscard: () => unknown; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** A screen with a submit button that asks before typed input is lost. */
export function FormScreen({
  form,
  submitLabel,
  children,
  ...layout
}: FormProps & Omit<ScreenLayoutProps, 'footer'>): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  return (
    <ScreenLayout {...layout} footer={<FormFooter form={form} submitLabel={submitLabel} />}>
      {children}
      {blockedAction && (
        <DiscardSheet onDiscard={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />
      )}
    </ScreenLayout>
  );
}

/** A sheet with a submit button that asks before typed input is lost. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive,
  onClose,
  ...sheet
}: FormProps & Omit<ModalSheetProps, 'footer'>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <ModalSheet
        {...sheet}
        onClose={form.hasUnsavedInput ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<FormFooter form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
      />
      {isConfirmingDiscard && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />}
    </>
  );
}
