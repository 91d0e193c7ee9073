import { buildMalfunctionFinding, type Calendar, type FindingDraft } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { listUnclearedMalfunctions } from '../../logbook/malfunctions/queries';

/** A malfunction belongs to the review of its driver or, with nobody signed in, to that of its truck. */
export async function listMalfunctionFindings(
  database: Database,
  filter: { companyId: string; driverId: string | null; vehicleId?: string },
  calendar: Calendar,
): Promise<FindingDraft[]> {
  const findings: FindingDraft[] = [];
  for (const malfunction of await listUnclearedMalfunctions(database, filter)) {
    const notice = await database
      .selectFrom('messages')
      .select('writtenAt')
      .where('driverId', '=', filter.driverId)
      .where((where) => where.and({ kind: 'malfunctionNotice', isFromDriver: true }))
      .where('writtenAt', '>=', malfunction.startAt)
      .orderBy('seq')
      .executeTakeFirst();
    findings.push(buildMalfunctionFinding(malfunction, notice?.writtenAt ?? null, calendar));
  }
  return findings;
}
