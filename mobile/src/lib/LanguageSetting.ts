import type { Language, User } from '@dutyline/core';
import type { BaseServices } from './appServices';
import { runInBackground } from './backgroundWork';
import { getLanguage, LANGUAGE_SETTING } from './i18n';
import { enqueueProfileChange } from './session/enqueueProfileChange';
import { listLocalPayloads } from './sync/queueRows';

/** Keeps the app's language, the phone's stored choice and the account's language in step. */
export class LanguageSetting {
  private isChosenForSignIn = false;

  constructor(private readonly services: BaseServices) {
    services.session.store.subscribe(({ account }, previous) => {
      const hasChanged =
        account?.user.id !== previous.account?.user.id || account?.user.language !== previous.account?.user.language;
      if (account && hasChanged) runInBackground(this.followAccount(account.user));
    });
  }

  async selectLanguage(language: Language): Promise<void> {
    const { account } = this.services.session.store.getState();
    this.isChosenForSignIn = account === null;
    if (account) await enqueueProfileChange(this.services, account.user.id, { language });
    await this.applyLanguage(language);
  }

  /** A language picked on the sign-in screen wins. So does the phone's own, over the default of English. */
  private async followAccount(user: User): Promise<void> {
    const { adapters, database, i18n } = this.services;
    const isPhonePreferred =
      this.isChosenForSignIn ||
      (user.language === 'en' && (await adapters.settings.getItem(LANGUAGE_SETTING)) === null);
    this.isChosenForSignIn = false;
    if (
      user.language === i18n.language ||
      (await listLocalPayloads(database, user.id, 'profile')).some(({ language }) => language)
    )
      return;
    await (isPhonePreferred ? this.selectLanguage(getLanguage(i18n)) : this.applyLanguage(user.language));
  }

  private async applyLanguage(language: Language): Promise<void> {
    await this.services.i18n.changeLanguage(language);
    await this.services.adapters.settings.setItem(LANGUAGE_SETTING, language);
  }
}
