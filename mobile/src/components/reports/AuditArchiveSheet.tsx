import {
  AUDIT_REPORT_NAMES,
  auditRoutes,
  FULL_DATE,
  MAX_ARCHIVE_SELECTION,
  type AuditReportName,
  type DateRange,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useRequestSender } from '../../hooks/useServerQuery';
import { useServerSource } from '../../hooks/useServerSource';
import { useServices } from '../../hooks/useServices';
import type { AuditSelection } from '../../lib/inspection/auditFiles';
import { ErrorNotice, Icon, ListCard, ListRow, ModalSheet, Notice, SwitchRow } from '../common';
import { ArchiveButton } from './ArchiveButton';

interface AuditArchiveSheetProps {
  range: DateRange;
  /** Null for the whole fleet. */
  selection: AuditSelection | null;
  onClose: () => void;
}

export function AuditArchiveSheet({ range, selection, onClose }: AuditArchiveSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { documents } = useServices().adapters;
  const { getDriverName, getTruckName } = useNames();
  const sendRequest = useRequestSender();
  const getSource = useServerSource();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const query = {
    ...range,
    ...(selection && { [selection.kind === 'drivers' ? 'driverIds' : 'vehicleIds']: selection.ids.join(',') }),
  };
  const period = `${range.firstDate}-${range.lastDate}`;
  const sharing = useAsyncAction(async (name: AuditReportName) =>
    documents.shareCsv(`${name}-${period}.csv`, await sendRequest(auditRoutes.getReport, { params: { name }, query })),
  );

  if (selection && selection.ids.length > MAX_ARCHIVE_SELECTION) {
    return (
      <ModalSheet title={t('auditArchive.title')} onClose={onClose}>
        <Notice tone="warning" text={t('auditArchive.tooMany', { maxCount: MAX_ARCHIVE_SELECTION })} />
      </ModalSheet>
    );
  }
  const footer = (
    <ArchiveButton
      label={t('auditArchive.download')}
      fileName={`Audit-${period}.zip`}
      getSource={() =>
        getSource(auditRoutes.getArchive, { query: { ...query, includesPhotos: String(includesPhotos) } })
      }
    />
  );
  return (
    <ModalSheet title={t('auditArchive.title')} footer={footer} onClose={onClose}>
      <ListCard>
        <ListRow
          title={`${formatter.formatDate(range.firstDate, FULL_DATE)} – ${formatter.formatDate(range.lastDate, FULL_DATE)}`}
          detail={
            selection
              ? selection.ids.map(selection.kind === 'drivers' ? getDriverName : getTruckName).join(', ')
              : t('auditArchive.wholeFleet')
          }
        />
        <SwitchRow title={t('auditArchive.includePhotos')} value={includesPhotos} onChange={setIncludesPhotos} />
      </ListCard>
      <ErrorNotice error={sharing.error} />
      <ListCard title={t('auditArchive.singleReport')}>
        {AUDIT_REPORT_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`auditArchive.reports.${name}`)}
            trailing={<Icon name="share-outline" />}
            onPress={() => sharing.run(name)}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
