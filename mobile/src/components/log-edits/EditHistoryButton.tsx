import { joinDetails, listEditHistory, type DutyEvent, type Interval } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge, BadgeButton, ListCard, ListRow, ModalSheet } from '../common';
import { ChangeSummary } from './ChangeSummary';

/** Opens the edits of one day. It renders nothing for a day without any. */
export function EditHistoryButton({ events, day }: { events: DutyEvent[]; day: Interval }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const history = listEditHistory(events, day);
  if (history.length === 0) return null;

  const hasPendingEdit = history.some(({ recordState }) => recordState === 'pending_edit');
  return (
    <>
      <BadgeButton
        icon="time-outline"
        color={hasPendingEdit ? COLOR.warning : COLOR.accent}
        label={t(hasPendingEdit ? 'edits.recordStates.pending_edit' : 'edits.history')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={t('edits.history')} onClose={() => setIsOpen(false)}>
          <ListCard>
            {history.map((entry) => (
              <ListRow
                key={entry.id}
                title={entry.annotation}
                detail={joinDetails(entry.authorName, formatter.formatDateTime(entry.recordedAt))}
                trailing={<Badge label={t(`edits.recordStates.${entry.recordState}`)} />}
              >
                <ChangeSummary {...entry} />
              </ListRow>
            ))}
          </ListCard>
        </ModalSheet>
      )}
    </>
  );
}
