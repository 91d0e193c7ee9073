import { getFullName, joinDetails } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { Button, LinkRow, ListCard, ScreenLayout, SegmentedControl, useFailureToast } from '../common';
import { SignOutSheet } from './SignOutSheet';

/** The More tab of every role. `children` are the role's own entries. */
export function MoreLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { session } = useServices();
  const { user, company } = useAccount();
  const ownerMode = useStore(session.store, (state) => state.ownerMode);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScreenLayout
      isTab
      title={getFullName(user)}
      subtitle={joinDetails(
        t(user.accessLevel === 'full' ? `roles.${user.role}` : `access.${user.accessLevel}.title`),
        company.name,
      )}
    >
      {user.role === 'owner' && (
        <SegmentedControl
          options={[
            { value: 'drive', label: t('account.drive') },
            { value: 'manage', label: t('account.manage') },
          ]}
          value={ownerMode}
          onChange={(mode) => reportFailure(session.setPreferences({ ownerMode: mode }))}
        />
      )}
      {children}
      <ListCard>
        <LinkRow icon="sync-outline" title={t('sync.title')} href="/sync" />
        <LinkRow icon="settings-outline" title={t('settings.title')} href="/settings" />
        <LinkRow icon="help-circle-outline" title={t('help.title')} href="/help" />
      </ListCard>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScreenLayout>
  );
}
