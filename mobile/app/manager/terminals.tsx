import { groupBy, joinLines, listTerminals } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ListCard, ListRow, ScreenLayout } from '../../src/components/common';
import { TerminalSheet } from '../../src/components/company/TerminalSheet';
import { useAccount } from '../../src/hooks/useAccount';
import { useFleet } from '../../src/hooks/useCompanyState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { describeDayRule, formatTerminalName } from '../../src/lib/duty-log/ruleTexts';

export default function TerminalsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { company } = useAccount();
  const activeDrivers = useFleet().drivers.filter(({ active }) => active);
  const driversByTerminalId = groupBy(activeDrivers, ({ terminalId }) => terminalId ?? company.id);
  const terminals = listTerminals(company);
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const openTerminal = terminals.find(({ id }) => id === openId);

  return (
    <ScreenLayout
      title={t('terminals.title')}
      footer={<Button label={t('terminals.add')} onPress={() => setIsAdding(true)} />}
    >
      <ListCard>
        {terminals.map((terminal) => (
          <ListRow
            key={terminal.id}
            icon="business-outline"
            title={formatTerminalName(t, terminal.name)}
            onPress={() => setOpenId(terminal.id)}
            detail={joinLines(
              terminal.address,
              describeDayRule(t, formatter, terminal),
              t('terminals.driverCount', { count: driversByTerminalId.get(terminal.id)?.length ?? 0 }),
            )}
          />
        ))}
      </ListCard>
      <AppText variant="detail">{t('terminals.text')}</AppText>
      {isAdding && <TerminalSheet onClose={() => setIsAdding(false)} />}
      {openTerminal && <TerminalSheet terminal={openTerminal} onClose={() => setOpenId(null)} />}
    </ScreenLayout>
  );
}
