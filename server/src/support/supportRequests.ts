import { RefusalError, type RouteBody, type SupportRequest, type supportRoutes } from '@dutyline/core';
import type { Database } from '../infrastructure/database/connection';
import { requireRow } from '../infrastructure/database/refusals';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { enqueueJob, type Job } from '../infrastructure/jobs/jobQueue';
import { countAttempt } from '../infrastructure/rate-limits/rateLimit';
import { getSupportChannels } from './channels';

const MAX_REQUESTS_PER_ADDRESS = 20;

export const forwardSupportRequestJob: Job<{ id: string }> = {
  name: 'forwardSupportRequest',
  maxAttemptCount: 25,
  async run({ database, mailer, support }, { id }) {
    if (!mailer || !support?.emailAddress) throw new Error('SMTP_URL and SUPPORT_EMAIL must be set');
    const { language, sender, replyAddress, message, requestedAt } = await database
      .selectFrom('supportRequests')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const text = [
      `Language: ${language}`,
      `Reply to: ${replyAddress}`,
      `Sender, not verified: ${sender || 'signed out'}`,
      `Written: ${requestedAt}`,
      '',
      message,
    ].join('\n');
    await mailer.sendMail({
      to: support.emailAddress,
      replyTo: replyAddress,
      subject: `Dutyline chat request (${language})`,
      text,
    });
    await database.updateTable('supportRequests').set({ state: 'forwarded' }).where('id', '=', id).execute();
  },
};

type RequestState = Pick<SupportRequest, 'id' | 'state'>;

export async function getSupportRequestState(database: Database, id: string): Promise<RequestState> {
  const row = await database
    .selectFrom('supportRequests')
    .select(['id', 'state'])
    .where('id', '=', id)
    .executeTakeFirst();
  return requireRow(row, `support request ${id}`);
}

export async function createSupportRequest(
  dependencies: ServerDependencies,
  body: RouteBody<typeof supportRoutes.create>,
  ip: string,
): Promise<RequestState> {
  const { database } = dependencies;
  if (!getSupportChannels(dependencies).isChatAvailable)
    throw new RefusalError('chat_not_configured', 'SMTP_URL and SUPPORT_EMAIL are not both set');
  await countAttempt(dependencies, `support-address:${ip}`, MAX_REQUESTS_PER_ADDRESS);
  await database.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto('supportRequests')
      .values({ ...body, state: 'received' })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) await enqueueJob(transaction, forwardSupportRequestJob, inserted);
  });
  return getSupportRequestState(database, body.id);
}
