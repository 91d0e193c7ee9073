import type { Vehicle } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

const EARLIEST_DATE = '1970-01-01';

/** True for a row of `table` whose truck was included in IFTA on the row's date. */
export function isOnIftaDate(
  table: 'daily_mileage' | 'fuel_receipts' | 'mileage_adjustments' | 'mileage_notes',
  companyId: string,
): RawBuilder<boolean> {
  const date = sql.ref(`${table}.${table === 'mileage_notes' ? 'last_date' : 'date'}`);
  return sql`EXISTS (
    SELECT FROM (
      SELECT vehicle_id, first_date, end_date FROM past_ifta_periods WHERE was_qualified
      UNION ALL
      SELECT id, coalesce(max(end_date), '-infinity'), 'infinity'
      FROM vehicles LEFT JOIN past_ifta_periods ON vehicle_id = id
      WHERE company_id = ${companyId} AND is_ifta_qualified GROUP BY id
    ) AS membership
    WHERE membership.vehicle_id = ${sql.ref(`${table}.vehicle_id`)}
      AND ${date} >= membership.first_date AND ${date} < membership.end_date)`;
}

/** Keeps the membership that `vehicle` had before `endDate`. From then on, the vehicle's own setting applies. */
export async function endIftaPeriod(
  transaction: Database,
  { id: vehicleId, isIftaQualified }: Vehicle,
  endDate: string,
  endedBy: string,
): Promise<void> {
  const periods = await transaction
    .deleteFrom('pastIftaPeriods')
    .where('vehicleId', '=', vehicleId)
    .returningAll()
    .execute();
  const endDates = periods.map((period) => period.endDate).sort();
  const firstDate = endDates.at(-1) ?? EARLIEST_DATE;
  periods.push({ vehicleId, firstDate, endDate, wasQualified: isIftaQualified, endedBy });

  for (const period of periods) {
    if (period.firstDate >= endDate) continue;
    const keptPeriod = period.endDate > endDate ? { ...period, endDate, endedBy } : period;
    await transaction.insertInto('pastIftaPeriods').values(keptPeriod).execute();
  }
}
