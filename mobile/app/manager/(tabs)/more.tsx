import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreLayout } from '../../../src/components/account/MoreLayout';
import { LinkRow, ListCard } from '../../../src/components/common';

export default function ManagerMoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MoreLayout>
      <ListCard title={t('more.records')}>
        <LinkRow icon="time-outline" title={t('hoursReport.title')} href="/manager/hours" />
        <LinkRow icon="share-outline" title={t('exports.auditTitle')} href="/manager/audit" />
        <LinkRow icon="download-outline" title={t('imports.title')} href="/manager/imports" />
      </ListCard>
      <ListCard title={t('more.company')}>
        <LinkRow icon="business-outline" title={t('company.settings')} href="/manager/company" />
        <LinkRow icon="id-card-outline" title={t('company.managers')} href="/manager/managers" />
        <LinkRow icon="ticket-outline" title={t('invites.title')} href="/manager/invites" />
      </ListCard>
    </MoreLayout>
  );
}
