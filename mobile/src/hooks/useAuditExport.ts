import {
  buildEldReport,
  getLogSettings,
  transferRoutes,
  type DateRange,
  type EldReport,
  type Transfer,
} from '@dutyline/core';
import { useState } from 'react';
import { shareOutputFiles, type AuditFiles } from '../lib/inspection/auditFiles';
import { shareLogPdfs } from '../lib/inspection/shareLogPdfs';
import { useFleet } from './useCompanyState';
import { useEnglishContext } from './useInspection';
import { useRequestSender } from './useServerQuery';
import { useServices } from './useServices';

interface AuditExport {
  sharePdf(files: AuditFiles): Promise<void>;
  shareFiles(files: AuditFiles): Promise<void>;
  transferFiles(files: AuditFiles, fields: Pick<Transfer, 'method' | 'commentKey'>): Promise<void>;
}

export function useAuditExport(range: DateRange): AuditExport {
  const { adapters, clock } = useServices();
  const sendRequest = useRequestSender();
  const context = useEnglishContext();
  const { drivers } = useFleet();
  // A retry with the same values has the same id, so it sends no file twice. A corrected value makes a new transfer.
  const [transferIdByRequest] = useState(() => new Map<string, string>());

  return {
    async sharePdf({ driverIds }) {
      const reports: EldReport[] = [];
      for (const driver of drivers.filter(({ id }) => driverIds.includes(id))) {
        const records = await sendRequest(transferRoutes.getReportRecords, { params: driver, query: range });
        const report = buildEldReport({
          ...records,
          ...range,
          driver,
          settings: getLogSettings({ user: driver, company: context.account.company }),
          company: context.account.company,
          nowMs: clock.now(),
        });
        reports.push(report);
      }
      await shareLogPdfs(adapters.documents, context, reports);
    },
    shareFiles: (files) => shareOutputFiles(sendRequest, adapters.documents, files, range),
    async transferFiles({ driverIds, vehicleIds }, fields) {
      const subjects = [
        ...driverIds.map((driverId) => ({ driverId })),
        ...vehicleIds.map((vehicleId) => ({ vehicleId })),
      ];
      for (const subject of subjects) {
        const body = { ...fields, ...range, ...subject };
        const requestKey = JSON.stringify(body);
        const id = transferIdByRequest.get(requestKey) ?? adapters.createUuid();
        transferIdByRequest.set(requestKey, id);
        await sendRequest(transferRoutes.create, { body: { ...body, id } });
      }
      transferIdByRequest.clear();
    },
  };
}
