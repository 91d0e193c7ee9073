import { RefusalError, type DutyEvent } from '../schemas';
import { getLogDate, type Calendar } from '../time';
import type { TimelineEvent } from './timeline';

/** False for every event that the import of another ELD's file has added. */
export function isOwnEvent({ importId }: Pick<DutyEvent, 'importId'>): boolean {
  return !importId;
}

/** True for what another ELD recorded, and false for the status that follows an import. */
export function isForeignRecord(event: DutyEvent): boolean {
  return !isOwnEvent(event) && !event.importEnd;
}

/** Lists the days that come from another ELD, in whole or in part. */
export function listImportedDates(events: TimelineEvent[], calendar: Calendar): string[] {
  return events
    .filter(({ status, recordState }) => status === 'IMPORTED_DAY' && recordState === 'active')
    .map(({ startAt }) => getLogDate(Date.parse(startAt), calendar));
}

export function assertNotImported({ importId, importedDay, importEnd, status }: DutyEvent): void {
  if (importId || importedDay || importEnd || status === 'IMPORTED_DAY')
    throw new RefusalError(
      'invalid_request',
      'only a log import sets importId, importedDay, importEnd and the status IMPORTED_DAY',
    );
}
