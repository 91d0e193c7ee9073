import type { z } from 'zod';
import { compareText } from '../collections';
import { annotationSchema, equipmentSchema, isRestStatus, type DutyEvent } from '../schemas';
import { listDistinctTexts } from '../text';
import type { DailyLog } from './dailyLog';

export interface DayLoad {
  trailerNumbers: string[];
  shippingDocuments: string[];
}

export const loadCorrectionSchema = equipmentSchema.omit({ vehicleId: true }).extend({ note: annotationSchema });
export type LoadCorrection = z.infer<typeof loadCorrectionSchema>;

/** Lists the events that describe a day: its active ones, after the status that it opened with. */
export function listDescribingEvents({ entries, events }: DailyLog): DutyEvent[] {
  const activeEvents = events.filter(
    ({ recordState, status }) => recordState === 'active' && status !== 'LOCATION_ENTRY',
  );
  const openingEvent = entries[0]?.event;
  // The load of an earlier day does not carry over through a rest.
  const isOpeningRelevant = openingEvent && (activeEvents.length === 0 || !isRestStatus(openingEvent.status));
  return isOpeningRelevant && !activeEvents.includes(openingEvent) ? [openingEvent, ...activeEvents] : activeEvents;
}

/** Returns each value that the day had, or those of the driver's latest correction. */
export function getDayLoad(day: DailyLog): DayLoad {
  const [correction] = day.events
    .filter(({ status }) => status === 'LOAD_CORRECTION')
    .sort((left, right) => compareText(right.recordedAt, left.recordedAt) || right.seq - left.seq);
  const events = correction ? [correction] : listDescribingEvents(day);
  return {
    trailerNumbers: listDistinctTexts(events.map(({ trailerNumbers }) => trailerNumbers)),
    shippingDocuments: listDistinctTexts(events.map(({ shippingDocument }) => shippingDocument)),
  };
}

/** 49 CFR 395.8(d): a day with driving names its trailer and its shipping document. A correction can confirm that it had none. */
export function listMissingLoadFields(day: DailyLog): ('trailers' | 'shippingDocument')[] {
  if (day.totalsMs.D === 0 || day.events.some(({ status }) => status === 'LOAD_CORRECTION')) return [];
  const { trailerNumbers, shippingDocuments } = getDayLoad(day);
  const fields: ('trailers' | 'shippingDocument')[] = [];
  if (trailerNumbers.length === 0) fields.push('trailers');
  if (shippingDocuments.length === 0) fields.push('shippingDocument');
  return fields;
}
