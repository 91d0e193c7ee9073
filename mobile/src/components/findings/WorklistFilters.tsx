import { FINDING_KINDS, FINDING_STATES, listTerminals, type FindingFilter, type FindingKind } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useDriverOptions } from '../../hooks/useNames';
import { formatTerminalName } from '../../lib/duty-log/ruleTexts';
import { BadgeButtonRow, FilterButton } from '../common';

export function WorklistFilters({
  filter,
  onChange,
}: {
  filter: FindingFilter;
  onChange: (filter: FindingFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const terminals = listTerminals(useAccount().company);
  const driverOptions = useDriverOptions();
  const allOption = { value: undefined, label: t('map.filters.all') };
  return (
    <BadgeButtonRow>
      <FilterButton
        label={t('findings.states.open')}
        options={FINDING_STATES.map((value) => ({ value, label: t(`findings.states.${value}`) }))}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
      <FilterButton<FindingKind | undefined>
        label={t('findings.kind')}
        options={[allOption, ...FINDING_KINDS.map((value) => ({ value, label: t(`findings.kinds.${value}`) }))]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      {driverOptions.length > 1 && (
        <FilterButton
          label={t('roles.driver')}
          options={[allOption, ...driverOptions]}
          value={filter.driverId}
          onChange={(driverId) => onChange({ ...filter, driverId })}
        />
      )}
      {terminals.length > 1 && (
        <FilterButton
          label={t('findings.terminal')}
          options={[allOption, ...terminals.map(({ id, name }) => ({ value: id, label: formatTerminalName(t, name) }))]}
          value={filter.terminalId}
          onChange={(terminalId) => onChange({ ...filter, terminalId })}
        />
      )}
    </BadgeButtonRow>
  );
}
