import { addDays, getLogDate, maintenanceRoutes } from '@dutyline/core';
import { buildServiceRecord, buildServiceSchedule } from '../api/testRecords';
import type { SeededDriver } from './SeededDriver';
import { SEED_TIMEZONE } from './SeedLog';

/** Adds an oil change and an annual inspection, each with its last service in the history. */
export async function seedMaintenance(
  { manager, vehicle, profile, nowMs }: SeededDriver,
  milesSinceOilChange: number,
  daysSinceInspection: number,
): Promise<void> {
  const today = getLogDate(nowMs, SEED_TIMEZONE);
  const oilChange = buildServiceSchedule(
    vehicle.id,
    { intervalMiles: 25_000 },
    { date: addDays(today, -70), odometer: profile.odometer - milesSinceOilChange },
  );
  const inspection = buildServiceSchedule(
    vehicle.id,
    { name: 'Annual inspection', intervalMonths: 12 },
    { date: addDays(today, -daysSinceInspection) },
  );
  for (const [schedule, cost] of [
    [oilChange, 385],
    [inspection, 120],
  ] as const) {
    const { id: scheduleId, name, lastService } = schedule;
    await manager.send(maintenanceRoutes.saveSchedule, { body: schedule });
    await manager.send(maintenanceRoutes.saveRecord, {
      body: buildServiceRecord(vehicle.id, lastService.date, { ...lastService, scheduleId, name, cost }),
    });
  }
}
