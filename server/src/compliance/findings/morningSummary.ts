import { joinLines, sumBy, toTimestamp } from '@dutyline/core';
import { sql } from 'kysely';
import { findUser } from '../../accounts/users/queries';
import { enqueueJob, type Job } from '../../infrastructure/jobs/jobQueue';
import { formatMessage } from '../../locales';
import { getAppTranslator } from '../../locales/appTexts';
import { countFindingsByKind } from './queries';

/** In the company's time zone. */
const SUMMARY_HOUR = 6;

export const sendMorningSummaryJob: Job<{ id: string; companyId: string }> = {
  name: 'sendMorningSummary',
  maxAttemptCount: 8,
  async run({ database, mailer }, { id, companyId }) {
    const manager = await findUser(database, companyId, id);
    const counts = await countFindingsByKind(database, companyId);
    if (!manager?.active || counts.length === 0) return;
    const t = getAppTranslator(manager.language);
    const { title, body } = formatMessage(manager.language, 'morningSummary', {
      findingCount: sumBy(counts, ({ count }) => count),
      lines: joinLines(...counts.map(({ kind, count }) => `${t(`findings.kinds.${kind}`)}: ${count}`)),
    });
    await mailer?.sendMail({ to: manager.email, subject: title, text: body });
  },
};

export const queueMorningSummariesJob: Job<unknown> = {
  name: 'queueMorningSummaries',
  maxAttemptCount: 1,
  run: ({ database, clock }) =>
    database.transaction().execute(async (transaction) => {
      const { rows: managers } = await sql<{ id: string; companyId: string }>`
      UPDATE users SET last_summary_date = local_time
      FROM companies, timezone(timezone, ${toTimestamp(clock.now())}::timestamptz) AS local_time
      WHERE companies.id = company_id AND receives_morning_summary AND active AND NOT is_suspended
        AND role != 'driver' AND access_level != 'maintenance'
        AND extract(hour FROM local_time) >= ${SUMMARY_HOUR} AND last_summary_date IS DISTINCT FROM local_time::date
      RETURNING users.id, company_id`.execute(transaction);
      for (const manager of managers) await enqueueJob(transaction, sendMorningSummaryJob, manager);
    }),
};
