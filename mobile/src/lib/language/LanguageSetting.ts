import { getLanguage, type Language, type User } from '@dutyline/core';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { LocalDatabase } from '../database/LocalDatabase';
import { enqueueNow } from '../records/enqueueNow';
import { listLocalPayloads } from '../records/queueRows';
import type { Session } from '../session/Session';
import type { AppClock } from '../time/AppClock';

export const LANGUAGE_SETTING = 'language';

interface LanguageDependencies {
  adapters: Pick<AppAdapters, 'createUuid' | 'logger' | 'settings'>;
  clock: AppClock;
  database: LocalDatabase;
  i18n: I18n;
  session: Session;
}

/** Synchronizes the app's language, the phone's stored choice and the account's language. */
export class LanguageSetting {
  private isChosenForSignIn = false;

  constructor(private readonly dependencies: LanguageDependencies) {
    dependencies.session.store.subscribe(({ account }, previous) => {
      const hasChanged =
        account?.user.id !== previous.account?.user.id || account?.user.language !== previous.account?.user.language;
      if (account && hasChanged)
        runInBackground(
          dependencies.adapters.logger,
          "applying the account's language",
          this.followAccount(account.user),
        );
    });
  }

  async changeLanguage(language: Language): Promise<void> {
    const { account } = this.dependencies.session.store.getState();
    this.isChosenForSignIn = account === null;
    if (account) await enqueueNow(this.dependencies, 'profile', account.user.id, { language });
    await this.applyLanguage(language);
  }

  /** A language picked on the sign-in screen wins. So does the phone's own, over the default of English. */
  private async followAccount(user: User): Promise<void> {
    const { adapters, database, i18n } = this.dependencies;
    const { isChosenForSignIn } = this;
    this.isChosenForSignIn = false;
    const storedLanguage = await adapters.settings.getItem(LANGUAGE_SETTING);
    const isNeverChosen = user.language === 'en' && storedLanguage === null;
    const unsentProfiles = await listLocalPayloads(database, user.id, 'profile');
    const hasUnsentChoice = unsentProfiles.some(({ language }) => language !== undefined);
    if (user.language === i18n.language || hasUnsentChoice) return;
    if (isChosenForSignIn || isNeverChosen) await this.changeLanguage(getLanguage(i18n));
    else await this.applyLanguage(user.language);
  }

  private async applyLanguage(language: Language): Promise<void> {
    await this.dependencies.i18n.changeLanguage(language);
    await this.dependencies.adapters.settings.setItem(LANGUAGE_SETTING, language);
  }
}
