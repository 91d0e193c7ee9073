import { findingRoutes, type FindingKind } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useServerQuery } from '../../hooks/useServerQuery';
import { openOwnLog } from '../../lib/navigation/links';
import { AppText, ListCard } from '../common';
import { FindingRow } from './FindingRow';

/** The readiness screen works the other kinds out on the phone. */
const SERVER_KINDS: FindingKind[] = ['personal_conveyance', 'yard_move', 'document_mismatch', 'missing_dvir'];
const DAY_KINDS: FindingKind[] = ['uncertified_log', 'missing_field'];

/** What else the office sees about the driver, including log days from before `firstCheckedDate`. */
export function OwnFindingList({ firstCheckedDate }: { firstCheckedDate: string }): ReactNode {
  const { t } = useTranslation();
  const driverId = useAccount().user.id;
  const { data, error } = useServerQuery(findingRoutes.list, { query: { driverId } });
  if (!data) return error && <AppText variant="detail">{t('findings.needsSignal')}</AppText>;
  const findings = data.items.filter(
    ({ kind, date }) => SERVER_KINDS.includes(kind) || (DAY_KINDS.includes(kind) && date < firstCheckedDate),
  );
  if (findings.length === 0) return null;
  return (
    <ListCard title={t('findings.officeSees')}>
      {findings.map((finding) => (
        <FindingRow
          key={finding.id}
          finding={finding}
          onPress={() =>
            finding.kind === 'missing_dvir' ? router.dismissTo('/driver/dvir') : openOwnLog(finding.date)
          }
        />
      ))}
    </ListCard>
  );
}
