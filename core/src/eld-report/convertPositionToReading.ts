import { roundEventCoordinates } from '../duty-log';
import { formatGeoLocation, type Coordinates } from '../geo';
import type { DutyEvent } from '../schemas';
import { HOUR_MS } from '../time';

const UNRECORDED_ID = '00000000-0000-0000-0000-000000000000';

/** Returns a reading that is not recorded: `lastEvent` of a drive, advanced to a later position of that drive. */
export function convertPositionToReading(
  lastEvent: DutyEvent,
  position: Coordinates & { at: string; odometer: number | null },
): DutyEvent {
  const coordinates = roundEventCoordinates(position, false);
  const elapsedHours = (Date.parse(position.at) - Date.parse(lastEvent.startAt)) / HOUR_MS;
  return {
    ...lastEvent,
    ...coordinates,
    id: UNRECORDED_ID,
    status: 'ENGINE_READING',
    recordState: 'active',
    startAt: position.at,
    recordedAt: position.at,
    locationSource: 'gps',
    locationText: formatGeoLocation(coordinates),
    odometer: position.odometer,
    engineHours: lastEvent.engineHours === null ? null : lastEvent.engineHours + elapsedHours,
    drivingPeriodId: null,
    faultCode: null,
    certification: null,
    regulatoryRows: [],
  };
}
