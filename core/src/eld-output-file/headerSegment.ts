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
import type { EldReport } from '../eld-report';
import { CYCLE_LIMITS } from '../hos';
import { getUtcOffsetMinutes, toTimestamp } from '../time';
import type { FileLine, FileRecords, OutputFileInput } from './fileRecords';

/** Returns the fields of the seven header lines (49 CFR 395 Appendix A 4.8.2.1.1). */
export function buildHeaderLines(
  { driver, company, users, comment, nowMs, registration }: OutputFileInput,
  { rangeEvents, current: { load, location, totals } }: EldReport,
  { vehicles }: FileRecords,
  authenticationValue: string,
): FileLine[] {
  const coDriver = users.find(({ id }) => id === load?.coDriverId);
  const vehicle = vehicles.find(({ vehicleId }) => vehicleId !== null);
  const isPersonalConveyance = buildTimeline(rangeEvents).at(-1)?.status === 'PC';
  const utcOffsetMinutes = getUtcOffsetMinutes(nowMs, company.timezone);

  return [
    [...formatFileNames(driver), driver.eldUsername, driver.licenseState ?? '', driver.licenseNumber ?? ''],
    coDriver ? [...formatFileNames(coDriver), coDriver.eldUsername] : ['', '', ''],
    [...formatFileVehicle(vehicle), formatFileTrailers(load?.trailerNumbers ?? '')],
    [
      company.dotNumber,
      formatFileText(company.name, 120, 4),
      CYCLE_LIMITS[company.cycleRule].dayCount,
      '000000',
      String(-utcOffsetMinutes / 60).padStart(2, '0'),
    ],
    [formatFileText(load?.shippingDocument ?? '', 40), driver.exemptFlag ? 'E' : '0'],
    [
      ...formatFileDateTime({ startAt: toTimestamp(nowMs), utcOffsetMinutes }),
      ...formatFileCoordinates(
        location ?? { lat: null, lon: null, locationSource: 'none' },
        isPersonalConveyance ? 1 : 2,
      ),
      formatFileMiles(totals?.odometer ?? null),
      formatFileEngineHours(totals?.engineHours ?? null),
    ],
    [registration.registrationId, registration.identifier, authenticationValue, formatFileText(comment, 60)],
  ];
}
