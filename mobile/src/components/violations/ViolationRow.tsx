import { CLOCK_BY_RULE, VIOLATION_STATES, type Violation } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Button, ChipRow, ErrorNotice, ListRow, Row, type EmptyStateProps } from '../common';

interface ViolationRowProps {
  violation: Violation;
  onOpenLog: (date: string) => void;
  onAcknowledge: () => Promise<unknown>;
}

export function ViolationRow({
  violation: { rule, startedAt, state, startedWhileStopped },
  onOpenLog,
  onAcknowledge,
}: ViolationRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const acknowledgement = useAsyncAction(onAcknowledge);
  return (
    <ListRow
      icon="warning-outline"
      iconColor={state === 'open' ? COLOR.error : COLOR.secondaryText}
      title={t(`violations.rules.${CLOCK_BY_RULE[rule]}`)}
      detail={formatter.formatDateTime(startedAt)}
    >
      {startedWhileStopped && <AppText variant="detail">{t('violations.whileStopped')}</AppText>}
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('violations.viewLog')}
          onPress={() => onOpenLog(formatter.getLogDate(startedAt))}
        />
        {state === 'open' && (
          <Button
            grows
            variant="secondary"
            label={t('violations.acknowledge')}
            isBusy={acknowledgement.isRunning}
            onPress={acknowledgement.run}
          />
        )}
      </Row>
      <ErrorNotice error={acknowledgement.error} />
    </ListRow>
  );
}

export function ViolationFilter({
  state,
  onChange,
}: {
  state: Violation['state'];
  onChange: (state: Violation['state']) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow
      options={VIOLATION_STATES.map((value) => ({ value, label: t(`violations.states.${value}`) }))}
      value={state}
      onSelect={onChange}
    />
  );
}

export function useViolationEmptyState(state: Violation['state']): EmptyStateProps {
  const { t } = useTranslation();
  return {
    icon: 'checkmark-done-outline',
    title: t('violations.empty'),
    text: t(`violations.stateDescriptions.${state}`),
  };
}
