import { SECOND_MS, type DutyInput } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDutyView } from '../../hooks/useDutyView';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { AppText, Button, ErrorNotice, ModalSheet } from '../common';
import { StatusSheet } from '../status/StatusSheet';

interface PromptSheetProps {
  prompt: 'stopped' | 'personal';
  confirmation: DutyInput;
  onChangeStatus: () => void;
  children?: ReactNode;
}

/** Closing it without an answer leaves the automatic outcome in place. */
function PromptSheet({ prompt, confirmation, onChangeStatus, children }: PromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dutyTracker } = useServices();
  const [isClosed, setIsClosed] = useState(false);
  const confirm = useAsyncAction(() => dutyTracker.performAction(confirmation));
  if (isClosed) return null;

  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      <Button label={t(`driving.${prompt}.change`)} onPress={onChangeStatus} />
      <Button variant="secondary" label={t(`driving.${prompt}.keep`)} onPress={confirm.run} />
    </>
  );
  return (
    <ModalSheet title={t(`driving.${prompt}.title`)} onClose={() => setIsClosed(true)} footer={footer}>
      <AppText>{t(`driving.${prompt}.text`)}</AppText>
      {children}
    </ModalSheet>
  );
}

function SecondsLeft({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.max(0, Math.ceil((deadlineMs - useNow(SECOND_MS)) / SECOND_MS));
  return (
    <AppText variant="total" color={COLOR.warning} isCentered>
      {t('format.seconds', { seconds })}
    </AppText>
  );
}

/** The two questions that the ELD asks the operator. */
export function DutyPrompts(): ReactNode {
  const { stopDeadlineMs, needsPcConfirmation } = useDutyView();
  // Kept here, so that the sheet and its typed text outlast the prompt's timeout.
  const [isChangingStatus, setIsChangingStatus] = useState(false);
  const openStatusSheet = (): void => setIsChangingStatus(true);
  if (isChangingStatus) return <StatusSheet initialStatus="ON" onClose={() => setIsChangingStatus(false)} />;
  return (
    <>
      {stopDeadlineMs !== null && (
        <PromptSheet prompt="stopped" confirmation={{ type: 'drivingConfirmed' }} onChangeStatus={openStatusSheet}>
          <SecondsLeft deadlineMs={stopDeadlineMs} />
        </PromptSheet>
      )}
      {needsPcConfirmation && (
        <PromptSheet
          prompt="personal"
          confirmation={{ type: 'personalConveyanceConfirmed' }}
          onChangeStatus={openStatusSheet}
        />
      )}
    </>
  );
}
