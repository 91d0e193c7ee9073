import { getFullName } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeBanner } from '../../src/components/auth/WelcomeBanner';
import { EmptyState, ScreenLayout } from '../../src/components/common';
import { PinSheet } from '../../src/components/pin/PinSheet';
import { useAccount } from '../../src/hooks/useAccount';
import { useServices } from '../../src/hooks/useServices';

/** Shown after one of two drivers signs out, so that they cannot see the other's records. */
export default function LockedScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { user } = useAccount();
  const [isAskingPin, setIsAskingPin] = useState(false);
  return (
    <ScreenLayout>
      <WelcomeBanner />
      <EmptyState
        icon="lock-closed-outline"
        title={getFullName(user)}
        text={t('team.lockedText')}
        action={{ label: t('pin.unlock'), onPress: () => setIsAskingPin(true) }}
      />
      {isAskingPin && (
        <PinSheet
          user={user}
          onVerified={() => session.setPreferences({ isLocked: false })}
          onClose={() => setIsAskingPin(false)}
        />
      )}
    </ScreenLayout>
  );
}
