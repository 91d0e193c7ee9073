import { csvTextSchema, iftaRoutes, positionRoutes, tripRoutes, type IftaReport } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnglishContext } from '../../hooks/useInspection';
import { useNames } from '../../hooks/useNames';
import { useRequestSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { buildIftaHtml } from '../../lib/ifta/iftaHtml';
import { ErrorNotice, ListCard, ListRow, ModalSheet, OptionSheet, ProgressText, SwitchRow } from '../common';

const reportCsvRoute = { ...iftaRoutes.getReport, response: csvTextSchema };

export function IftaExportSheet({ report, onClose }: { report: IftaReport; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const sendRequest = useRequestSender();
  const context = useEnglishContext();
  const { getTruckName, getUnitNumber } = useNames();
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);
  const [isFullPrecision, setIsFullPrecision] = useState(false);
  const sharing = useAsyncAction((share: () => Promise<void>) => share());
  const { quarter } = report;

  const shareCsv = (name: string, download: () => Promise<string>): void =>
    sharing.run(async () => documents.shareCsv(`${name}-${quarter}.csv`, await download()));
  const sharePositions = (id: string): void =>
    shareCsv(`Positions-${getUnitNumber(id).replace(/\W/g, '')}`, () =>
      sendRequest(positionRoutes.export, {
        params: { id },
        query: { quarter, precision: isFullPrecision ? 'full' : 'rounded' },
      }),
    );

  return (
    <ModalSheet title={t('ifta.export')} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="document-outline"
          title={t('ifta.exports.pdf')}
          onPress={() => sharing.run(() => documents.sharePdf(`IFTA-${quarter}.pdf`, buildIftaHtml(report, context)))}
        />
        <ListRow
          icon="grid-outline"
          title={t('ifta.exports.csv')}
          onPress={() => shareCsv('IFTA', () => sendRequest(reportCsvRoute, { query: { quarter, format: 'csv' } }))}
        />
      </ListCard>
      <ListCard title={t('ifta.exports.audit')}>
        <ListRow
          icon="navigate-outline"
          title={t('ifta.exports.trips')}
          onPress={() => shareCsv('Trips', () => sendRequest(tripRoutes.export, { query: { quarter } }))}
        />
        <ListRow
          icon="location-outline"
          title={t('ifta.exports.positions')}
          onPress={() => setIsChoosingVehicle(true)}
        />
        {context.account.user.accessLevel === 'full' && (
          <SwitchRow
            title={t('ifta.exports.fullPrecision')}
            detail={t('ifta.exports.fullPrecisionText')}
            value={isFullPrecision}
            onChange={setIsFullPrecision}
          />
        )}
      </ListCard>
      {sharing.isRunning && <ProgressText text={t('common.loading')} />}
      <ErrorNotice error={sharing.error} />
      {isChoosingVehicle && (
        <OptionSheet
          label={t('equipment.truck')}
          options={context.vehicles.map(({ id, vin }) => ({ value: id, label: getTruckName(id), detail: vin }))}
          value={undefined}
          onChange={sharePositions}
          onClose={() => setIsChoosingVehicle(false)}
        />
      )}
    </ModalSheet>
  );
}
