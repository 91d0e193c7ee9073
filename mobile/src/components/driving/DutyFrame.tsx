import { isMalfunction } from '@dutyline/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { COLOR } from '../../constants/theme';
import { AccountContext } from '../../hooks/useAccount';
import { useAppArea } from '../../hooks/useAppArea';
import { useDutyView } from '../../hooks/useDutyView';
import { useSessionState } from '../../hooks/useSessionState';
import { listAccounts } from '../../lib/session/sessionState';
import { MalfunctionIndicator } from '../eld/EldIndicators';
import { DutyPrompts } from './DutyPrompts';
import { OperatorBanner } from './OperatorBanner';

/** Keeps the malfunction indicator, and the operator's countdown and prompts, above every screen of a driver's phone. */
export function DutyFrame({ children }: { children: ReactNode }): ReactNode {
  const area = useAppArea();
  const sessionState = useSessionState();
  const { operatorId, operatorStatus, activeFaults } = useDutyView();
  const operatorAccount = listAccounts(sessionState).find(({ user }) => user.id === operatorId) ?? null;

  const showsOperator = operatorAccount !== null && area !== 'inspection';
  const showsCountdown = showsOperator && operatorAccount !== sessionState.account && operatorStatus === 'D';
  // The officer's view has the malfunctions in its header.
  const showsMalfunction =
    activeFaults.some(isMalfunction) && area !== 'inspection' && sessionState.account?.user.role !== 'manager';

  return (
    <>
      <AccountContext key={operatorId} value={operatorAccount}>
        {(showsMalfunction || showsCountdown) && (
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.banners}>
            {showsMalfunction && <MalfunctionIndicator />}
            {showsCountdown && <OperatorBanner />}
          </SafeAreaView>
        )}
        {showsOperator && <DutyPrompts />}
      </AccountContext>
      {/* A provider of its own, so that a screen below the banners adds no second top inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({ banners: { backgroundColor: COLOR.card } });
