import { UNDATED_FINDING_KINDS } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Review } from './Review';

/** Adds or updates the review's findings, and resolves the open ones that it no longer has. A manager's decision stays. */
export async function saveFindings(
  transaction: Database,
  companyId: string,
  subjectId: string,
  { findings, firstDate }: Review,
): Promise<void> {
  const coveredFindings = findings.filter(
    ({ date, evidence }) => date >= firstDate || UNDATED_FINDING_KINDS.includes(evidence.kind),
  );
  await sql`
    WITH current_findings AS (
      SELECT DISTINCT ON (evidence ->> 'kind', key) evidence ->> 'kind' AS kind, *
      FROM json_to_recordset(${JSON.stringify(coveredFindings)})
        AS (key text, "driverId" uuid, "vehicleId" uuid, date date, at timestamptz, evidence jsonb)
    ), resolved_findings AS (
      UPDATE findings SET state = 'resolved'
      WHERE subject_id = ${subjectId} AND state = 'open' AND (date >= ${firstDate} OR kind = ANY (${UNDATED_FINDING_KINDS}))
        AND (kind, key) NOT IN (SELECT kind, key FROM current_findings)
    )
    INSERT INTO findings (company_id, subject_id, kind, key, driver_id, vehicle_id, date, at, evidence)
    SELECT ${companyId}, ${subjectId}, * FROM current_findings
    ON CONFLICT (subject_id, kind, key) DO UPDATE SET
      driver_id = excluded.driver_id, date = excluded.date, at = excluded.at, evidence = excluded.evidence,
      state = CASE findings.state WHEN 'resolved' THEN 'open' ELSE findings.state END
    WHERE findings.state = 'resolved' OR findings.evidence != excluded.evidence`.execute(transaction);
}
