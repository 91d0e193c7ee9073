import { findingNoteSchema, findingRoutes, MAX_SELECTED_FINDINGS, splitIntoChunks } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutationSender } from '../../hooks/useServerQuery';
import { AppText, NoteSheet, showToast } from '../common';

const STATE_BY_DECISION = { review: 'reviewed', dismiss: 'dismissed', reopen: 'open' } as const;
export type Decision = keyof typeof STATE_BY_DECISION;

interface DecisionSheetProps {
  decision: Decision;
  findingIds: string[];
  onDecided: () => void;
  onClose: () => void;
}

export function DecisionSheet({ decision, findingIds, onDecided, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const state = STATE_BY_DECISION[decision];
  const saveDecision = async (note: string): Promise<void> => {
    for (const ids of splitIntoChunks(findingIds, MAX_SELECTED_FINDINGS))
      await sendMutation(findingRoutes.decide, { body: { findingIds: ids, state, note } });
    showToast(t('findings.movedTo', { state: t(`findings.states.${state}`) }));
    onDecided();
  };
  return (
    <NoteSheet
      title={t(`findings.actions.${decision}`)}
      label={t(decision === 'review' ? 'findings.correctiveNote' : 'findings.reason')}
      submitLabel={t('common.save')}
      noteSchema={findingNoteSchema}
      onSubmit={saveDecision}
      onClose={onClose}
    >
      <AppText variant="detail">{t('findings.decisionText')}</AppText>
    </NoteSheet>
  );
}
