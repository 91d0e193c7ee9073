import { isDutyStatus, joinDetails, joinLines, type DutyEvent, type EditHistoryEntry } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Column, Row } from '../common';

/** The replaced and the added statuses of one change, as text. */
export function ChangeSummary({ interruptedEvent, replacedEvents, addedEvents }: EditHistoryEntry): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const describeEvent = (event: DutyEvent): string =>
    joinDetails(
      `${event.status} ${formatter.formatDateTime(event.startAt)}`,
      formatter.formatEventLocation(event),
      event.note,
    );
  const describeEvents = (events: DutyEvent[]): string => {
    const lines = events.filter(({ status }) => isDutyStatus(status)).map(describeEvent);
    return lines.length > 0 ? joinLines(...lines) : t('edits.noEntry');
  };

  return (
    <Row gap="md" align="flex-start">
      <Column grows>
        <AppText variant="overline">{t('edits.before')}</AppText>
        <AppText variant="detail">
          {describeEvents(interruptedEvent ? [interruptedEvent, ...replacedEvents] : replacedEvents)}
        </AppText>
      </Column>
      <Column grows>
        <AppText variant="overline">{t('edits.after')}</AppText>
        <AppText variant="detail" color={COLOR.text}>
          {describeEvents(addedEvents)}
        </AppText>
      </Column>
    </Row>
  );
}
