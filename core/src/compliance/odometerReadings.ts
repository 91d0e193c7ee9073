import type { DutyEvent } from '../schemas';

export type OdometerReading = DutyEvent & { odometer: number };

/** An edit copies the values of another event, so it is no reading. */
export function listOdometerReadings(events: DutyEvent[]): OdometerReading[] {
  return events.filter(
    (event): event is OdometerReading =>
      event.odometer !== null && event.edit === null && event.recordState !== 'rejected',
  );
}
