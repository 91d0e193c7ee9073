import { RefusalError, supportRoutes, type SupportChannels, type SupportRequest } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { countAttempt } from '../auth/rateLimit';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { enqueueJob, type Job } from '../jobs/jobQueue';

const MAX_REQUESTS_PER_ADDRESS = 20;

export interface SupportContacts {
  emailAddress?: string;
  phoneNumbers: SupportChannels['phoneNumbers'];
}

export function getSupportChannels({ support, mailer }: ServerDependencies): SupportChannels {
  return { phoneNumbers: support?.phoneNumbers ?? {}, isChatAvailable: Boolean(mailer && support?.emailAddress) };
}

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

export function registerSupportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  const getState = async (id: string): Promise<Pick<SupportRequest, 'id' | 'state'>> =>
    requireRow(
      await database.selectFrom('supportRequests').select(['id', 'state']).where('id', '=', id).executeTakeFirst(),
      `support request ${id}`,
    );

  registerRoute(app, supportRoutes.getChannels, async () => getSupportChannels(dependencies));
  registerRoute(app, supportRoutes.getState, ({ params }) => getState(params.id));

  registerRoute(app, supportRoutes.create, async ({ body, ip }) => {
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
    return getState(body.id);
  });
}
