import { companyRoutes, getTerminal, hoursReportRoute, tableImportRoutes } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreLayout } from '../../../src/components/account/MoreLayout';
import { LinkRow, ListCard, ListRow, RequireAccess } from '../../../src/components/common';
import { TerminalSheet } from '../../../src/components/company/TerminalSheet';
import { useCanCall } from '../../../src/hooks/useAccess';
import { useAccount } from '../../../src/hooks/useAccount';
import { useFleet, useIsOwnerOperator } from '../../../src/hooks/useCompanyState';

export default function ManagerMoreScreen(): ReactNode {
  const { t } = useTranslation();
  const canCall = useCanCall();
  const isOwnerOperator = useIsOwnerOperator();
  const hasTimeCards = useFleet().drivers.some(
    ({ shortHaul, settingChanges }) => shortHaul || settingChanges.some(({ previous }) => previous.shortHaul),
  );
  const mainTerminal = getTerminal(useAccount().company, null);
  const [isEditingLogDay, setIsEditingLogDay] = useState(false);
  return (
    <MoreLayout>
      <RequireAccess route={hoursReportRoute}>
        <ListCard title={t('more.records')}>
          <LinkRow icon="cube-outline" title={t('shipments.title')} href="/manager/shipments" />
          <LinkRow icon="document-text-outline" title={t('documents.title')} href="/manager/documents" />
          <LinkRow icon="time-outline" title={t('hoursReport.title')} href="/manager/hours" />
          {hasTimeCards && (
            <LinkRow icon="locate-outline" title={t('shortHaul.timeCards')} href="/manager/time-cards" />
          )}
          <LinkRow icon="share-outline" title={t('exports.auditTitle')} href="/manager/audit" />
          {canCall(tableImportRoutes.create) && (
            <LinkRow icon="download-outline" title={t('imports.title')} href="/manager/imports" />
          )}
        </ListCard>
      </RequireAccess>
      <RequireAccess route={companyRoutes.update}>
        <ListCard title={t('more.company')}>
          <LinkRow icon="business-outline" title={t('company.settings')} href="/manager/company" />
          {isOwnerOperator ? (
            <ListRow icon="sunny-outline" title={t('terminals.logDay')} onPress={() => setIsEditingLogDay(true)} />
          ) : (
            <LinkRow icon="location-outline" title={t('terminals.title')} href="/manager/terminals" />
          )}
          <LinkRow icon="storefront-outline" title={t('sites.title')} href="/manager/sites" />
          <LinkRow icon="id-card-outline" title={t('company.managers')} href="/manager/managers" />
          <LinkRow icon="ticket-outline" title={t('invites.title')} href="/manager/invites" />
          <LinkRow icon="key-outline" title={t('apiKeys.title')} href="/manager/api-keys" />
        </ListCard>
      </RequireAccess>
      {isEditingLogDay && (
        <TerminalSheet terminal={mainTerminal} showsOnlyLogDay onClose={() => setIsEditingLogDay(false)} />
      )}
    </MoreLayout>
  );
}
