import { SECOND_MS, type DutyInput, type DutyStatus } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDutyView } from '../../hooks/useDutyView';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { AppText, Button, ErrorNotice, ModalSheet } from '../common';
import { StatusSheet } from '../status/StatusSheet';

interface PromptSheetProps {
  prompt: 'stopped' | 'personal';
  confirmation: DutyInput;
  otherStatus: DutyStatus;
  children?: ReactNode;
}

/** Closing it without an answer leaves the automatic outcome in place. */
function PromptSheet({ prompt, confirmation, otherStatus, children }: PromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dutyTracker } = useServices();
  const [step, setStep] = useState<'asking' | 'changingStatus' | 'closed'>('asking');
  const confirm = useAsyncAction(() => dutyTracker.performAction(confirmation));
  if (step === 'closed') return null;
  if (step === 'changingStatus') return <StatusSheet initialStatus={otherStatus} onClose={() => setStep('asking')} />;

  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      <Button label={t(`driving.${prompt}.change`)} onPress={() => setStep('changingStatus')} />
      <Button variant="secondary" label={t(`driving.${prompt}.keep`)} onPress={confirm.run} />
    </>
  );
  return (
    <ModalSheet title={t(`driving.${prompt}.title`)} onClose={() => setStep('closed')} footer={footer}>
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

/** The two questions that the ELD asks the driver at the wheel. */
export function DutyPrompts(): ReactNode {
  const { operatorId, stopDeadlineMs, needsPcConfirmation } = useDutyView();
  if (operatorId !== useAccount().user.id) return null;
  return (
    <>
      {stopDeadlineMs !== null && (
        <PromptSheet prompt="stopped" confirmation={{ type: 'drivingConfirmed' }} otherStatus="ON">
          <SecondsLeft deadlineMs={stopDeadlineMs} />
        </PromptSheet>
      )}
      {needsPcConfirmation && (
        <PromptSheet prompt="personal" confirmation={{ type: 'personalConveyanceConfirmed' }} otherStatus="ON" />
      )}
    </>
  );
}
