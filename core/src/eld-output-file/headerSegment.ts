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
import { RULE_SETS } from '../hos';
import { getRulesAt } from '../settings';
import { formatDayStart, getUtcOffsetMinutes, toTimestamp } from '../time';
import type { FileLine, FileRecords, OutputFileInput } from './fileRecords';

/** Returns the fields of the seven header lines (49 CFR 395 Appendix A 4.8.2.1.1). */
export function buildHeaderLines(
  { driver, company, users, comment, nowMs, registration }: OutputFileInput,
  { rangeEvents, settings, interval, dayRule, appliedRules, current: { load, location, totals } }: EldReport,
  { vehicles }: FileRecords,
  authenticationValue: string,
): FileLine[] {
  const coDriver = users.find(({ id }) => id === load?.coDriverId);
  const vehicle = vehicles.find(({ vehicleId }) => vehicleId !== null);
  const isPersonalConveyance = buildTimeline(rangeEvents).at(-1)?.status === 'PC';
  const utcOffsetMinutes = getUtcOffsetMinutes(nowMs, dayRule.timezone);
  const rules = getRulesAt(settings, Math.min(nowMs, interval.endMs - 1));
  const { cycleRule } = appliedRules.cycleRules.at(-1) ?? rules;

  return [
    [...formatFileNames(driver), driver.eldUsername, driver.licenseState ?? '', driver.licenseNumber ?? ''],
    coDriver ? [...formatFileNames(coDriver), coDriver.eldUsername] : ['', '', ''],
    [...formatFileVehicle(vehicle), formatFileTrailers(load?.trailerNumbers ?? '')],
    [
      company.dotNumber,
      formatFileText(company.name, 120, 4),
      RULE_SETS[cycleRule].dayCount,
      `${formatDayStart(dayRule).replace(':', '')}00`,
      String(-utcOffsetMinutes / 60).padStart(2, '0'),
    ],
    [formatFileText(load?.shippingDocument ?? '', 40), rules.exemptFlag ? 'E' : '0'],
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
