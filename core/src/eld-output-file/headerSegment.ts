import { buildTimeline } from '../duty-log';
import {
  formatFileCoordinates,
  formatFileDateTime,
  formatFileEngineHours,
  formatFileMiles,
  formatFileNames,
  formatFileText,
  formatFileTrailers,
  formatFileVehicle,
} from '../eld-fields';
import { CYCLE_LIMITS } from '../hos';
import { getUtcOffsetMinutes, toTimestamp } from '../time';
import type { FileRecords, OutputFileInput } from './fileRecords';
import type { FileLine } from './recordSegments';

/** Returns the fields of the seven header lines (49 CFR 395 Appendix A 4.8.2.1.1). */
export function buildHeaderLines(
  { driver, company, users, comment, nowMs, registration }: OutputFileInput,
  { driverEvents, vehicles }: FileRecords,
  authenticationValue: string,
): FileLine[] {
  const recordedEvents = driverEvents.filter(({ edit }) => edit === null);
  const [latestEvent] = recordedEvents;
  const coDriver = users.find(({ id }) => id === latestEvent?.coDriverId);
  const vehicle = vehicles.find(({ vehicleId }) => vehicleId !== null);
  const engineEvent = recordedEvents.find(
    ({ odometer, vehicleId }) => odometer !== null && vehicleId === vehicle?.vehicleId,
  );
  const isPersonalConveyance = buildTimeline(driverEvents).at(-1)?.status === 'PC';
  const utcOffsetMinutes = getUtcOffsetMinutes(nowMs, company.timezone);

  return [
    [...formatFileNames(driver), driver.eldUsername, driver.licenseState ?? '', driver.licenseNumber ?? ''],
    coDriver ? [...formatFileNames(coDriver), coDriver.eldUsername] : ['', '', ''],
    [...formatFileVehicle(vehicle), formatFileTrailers(latestEvent?.trailerNumbers ?? '')],
    [
      company.dotNumber,
      formatFileText(company.name, 120, 4),
      CYCLE_LIMITS[company.cycleRule].dayCount,
      '000000',
      String(-utcOffsetMinutes / 60).padStart(2, '0'),
    ],
    [formatFileText(latestEvent?.shippingDocument ?? '', 40), driver.exemptFlag ? 'E' : '0'],
    [
      ...formatFileDateTime({ startAt: toTimestamp(nowMs), utcOffsetMinutes }),
      ...formatFileCoordinates(
        latestEvent ?? { lat: null, lon: null, locationSource: 'none' },
        isPersonalConveyance ? 1 : 2,
      ),
      formatFileMiles(engineEvent?.odometer ?? null),
      formatFileEngineHours(engineEvent?.engineHours ?? null),
    ],
    [registration.registrationId, registration.identifier, authenticationValue, formatFileText(comment, 60)],
  ];
}
