import { findingRoutes, setMembership, type Finding, type FindingFilter, type FindingKind } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useCanCall } from '../../hooks/useAccess';
import { useIsOwnerOperator, useRefetchOnAlerts } from '../../hooks/useCompanyState';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { AppText, BadgeButton, Button, ErrorNotice, Icon, PagedRecordList, Row, ScreenLayout } from '../common';
import { DecisionSheet, type Decision } from './DecisionSheet';
import { FindingRow } from './FindingRow';
import { FindingSheet } from './FindingSheet';
import { useReminder } from './useReminder';
import { WorklistFilters } from './WorklistFilters';

function SelectionActions({ findingIds, onDone }: { findingIds: string[]; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOwnerOperator = useIsOwnerOperator();
  const reminder = useReminder(onDone);
  const [decision, setDecision] = useState<Decision | null>(null);
  const disabled = findingIds.length === 0;
  return (
    <>
      <ErrorNotice error={reminder.error} />
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('findings.actions.dismiss')}
          disabled={disabled}
          onPress={() => setDecision('dismiss')}
        />
        <Button
          grows
          variant="secondary"
          label={t('findings.actions.review')}
          disabled={disabled}
          onPress={() => setDecision('review')}
        />
      </Row>
      {!isOwnerOperator && (
        <Button
          label={t('findings.actions.remind')}
          disabled={disabled}
          isBusy={reminder.isRunning}
          onPress={() => reminder.run(findingIds)}
        />
      )}
      {decision && (
        <DecisionSheet
          decision={decision}
          findingIds={findingIds}
          onDecided={onDone}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
}

export function WorklistPage({ kind }: { kind?: FindingKind }): ReactNode {
  const { t } = useTranslation();
  const canCall = useCanCall();
  const canDecide = canCall(findingRoutes.decide);
  const { driverId } = useLocalSearchParams<{ driverId?: string }>();
  const [filter, setFilter] = useState<FindingFilter>({ state: 'open', kind, driverId });
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [openFinding, setOpenFinding] = useState<Finding | null>(null);
  const query = usePagedServerQuery(findingRoutes.list, (offset) => ({ query: { ...filter, offset } }));
  useRefetchOnAlerts(query.refetch);
  const listedIds = query.data?.map(({ id }) => id) ?? [];
  const selection = selectedIds?.filter((id) => listedIds.includes(id));

  const changeFilter = (newFilter: FindingFilter): void => {
    setFilter(newFilter);
    setSelectedIds(null);
  };
  const renderRow = (finding: Finding): ReactElement => {
    if (!selection) return <FindingRow finding={finding} onPress={() => setOpenFinding(finding)} />;
    const isSelected = selection.includes(finding.id);
    return (
      <FindingRow
        finding={finding}
        isSelected={isSelected}
        trailing={<Icon name={isSelected ? 'checkbox' : 'square-outline'} color={COLOR.accent} />}
        onPress={() => setSelectedIds(setMembership(selection, finding.id, !isSelected))}
      />
    );
  };
  const canSelect = canDecide && filter.state === 'open' && (listedIds.length > 1 || selection !== undefined);
  return (
    <ScreenLayout
      scrolls={false}
      title={t('findings.title')}
      headerAction={
        canSelect && (
          <BadgeButton
            color={COLOR.accent}
            label={t(selection ? 'common.cancel' : 'findings.select')}
            onPress={() => setSelectedIds(selection ? null : [])}
          />
        )
      }
      footer={selection && <SelectionActions findingIds={selection} onDone={() => setSelectedIds(null)} />}
    >
      {selection ? (
        <Row justify="space-between">
          <AppText variant="detail">{t('findings.selectedCount', { selectedCount: selection.length })}</AppText>
          <BadgeButton color={COLOR.accent} label={t('findings.selectAll')} onPress={() => setSelectedIds(listedIds)} />
        </Row>
      ) : (
        <WorklistFilters filter={filter} onChange={changeFilter} />
      )}
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={renderRow}
        emptyState={{ icon: 'checkmark-done-outline', title: t('alerts.allClear'), text: t('findings.emptyText') }}
      />
      {openFinding && <FindingSheet finding={openFinding} onClose={() => setOpenFinding(null)} />}
    </ScreenLayout>
  );
}
