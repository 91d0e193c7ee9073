import { canDrive, canManage, findingRoutes, getFullName, joinDetails } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountSheet } from '../../src/components/account/DeleteAccountSheet';
import { EmailSheet } from '../../src/components/account/EmailSheet';
import { LanguageButton } from '../../src/components/account/LanguageButton';
import { MorningSummarySwitch } from '../../src/components/account/MorningSummarySwitch';
import { PasswordSheet } from '../../src/components/account/PasswordSheet';
import { ProfileSheet } from '../../src/components/account/ProfileSheet';
import {
  Button,
  LinkRow,
  ListCard,
  ListRow,
  RequireAccess,
  ScreenLayout,
  showToast,
} from '../../src/components/common';
import { NewPinSheet } from '../../src/components/pin/NewPinSheet';
import { BackgroundRecordingSwitch } from '../../src/components/recording/BackgroundRecordingSwitch';
import { ARTICLE_IDS } from '../../src/constants/articles';
import { useAccount } from '../../src/hooks/useAccount';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [sheet, setSheet] = useState<'profile' | 'email' | 'password' | 'pin' | 'deletion' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const confirmNewPin = (): void => {
    showToast(t('common.saved'));
    closeSheet();
  };

  return (
    <ScreenLayout title={t('settings.title')} subtitle={user.email}>
      <ListCard>
        <ListRow icon="globe-outline" title={t('settings.language')} trailing={<LanguageButton />} />
        <ListRow
          icon="person-outline"
          title={t('settings.profile')}
          detail={joinDetails(getFullName(user), canDrive(user.role) && `${user.licenseState} ${user.licenseNumber}`)}
          onPress={() => setSheet('profile')}
        />
        <ListRow icon="mail-outline" title={t('account.changeEmail')} onPress={() => setSheet('email')} />
        <LinkRow icon="phone-portrait-outline" title={t('activity.title')} href="/account-activity" />
        <ListRow icon="key-outline" title={t('password.change')} onPress={() => setSheet('password')} />
        {canDrive(user.role) && (
          <ListRow icon="keypad-outline" title={t('settings.changePin')} onPress={() => setSheet('pin')} />
        )}
      </ListCard>
      <BackgroundRecordingSwitch />
      {canManage(user.role) && (
        <RequireAccess route={findingRoutes.list}>
          <MorningSummarySwitch />
        </RequireAccess>
      )}
      <ListCard title={t('help.sections.about')}>
        {ARTICLE_IDS.about.map((id) => (
          <LinkRow key={id} title={t(`articles.${id}.title`)} href={`/help/${id}`} />
        ))}
      </ListCard>
      <Button variant="destructive" label={t('account.delete')} onPress={() => setSheet('deletion')} />
      {sheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
      {sheet === 'profile' && <ProfileSheet user={user} onClose={closeSheet} />}
      {sheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {sheet === 'pin' && <NewPinSheet user={user} needsPassword onSaved={confirmNewPin} onClose={closeSheet} />}
    </ScreenLayout>
  );
}
