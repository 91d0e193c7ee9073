import type { Invite, Language } from '@dutyline/core';
import type { Job } from '../../infrastructure/jobs/jobQueue';
import { formatMessage } from '../../locales';
import { getCompany } from '../companies/queries';

export const sendInviteJob: Job<{ inviteId: string; language: Language }> = {
  name: 'sendInvite',
  maxAttemptCount: 5,
  async run({ database, mailer }, { inviteId, language }, isLastAttempt) {
    const invite = await database.selectFrom('invites').selectAll().where('id', '=', inviteId).executeTakeFirst();
    if (!invite?.invitee?.email || !mailer) return;
    const saveEmailState = (emailState: Invite['emailState']): Promise<unknown> =>
      database.updateTable('invites').set({ emailState }).where('id', '=', inviteId).execute();

    const company = await getCompany(database, invite.companyId);
    const { title, body } = formatMessage(language, 'invite', { companyName: company.name, code: invite.code });
    try {
      await mailer.sendMail({ to: invite.invitee.email, subject: title, text: body });
    } catch (error) {
      if (isLastAttempt) await saveEmailState('failed');
      throw error;
    }
    await saveEmailState('sent');
  },
};
