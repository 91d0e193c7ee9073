import { mediaRoutes, toSafeFileName, type ShipmentRecord } from '@dutyline/core';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useFleet } from '../../hooks/useCompanyState';
import { useEnglishContext } from '../../hooks/useInspection';
import { useServerSource } from '../../hooks/useServerSource';
import { useServices } from '../../hooks/useServices';
import { buildShipmentHtml } from '../../lib/shipments/shipmentHtml';

/** Shares a shipment's PDF, which is in English. A photo that its driver has not uploaded yet is marked as pending. */
export function useShipmentSharing(): AsyncAction<[record: ShipmentRecord]> {
  const { documents, photoFiles } = useServices().adapters;
  const fleet = useFleet();
  const context = useEnglishContext();
  const getSource = useServerSource();
  return useAsyncAction(async (record: ShipmentRecord) => {
    const photoUriByKey = new Map<string, string>();
    for (const key of record.documents.flatMap(({ photoKeys }) => photoKeys)) {
      const isAvailable = record.uploadedPhotoKeys.includes(key) || photoFiles.findPhotoUri(key) !== null;
      if (isAvailable)
        photoUriByKey.set(
          key,
          await photoFiles.readDataUri(key, await getSource(mediaRoutes.download, { params: { key } })),
        );
    }
    await documents.sharePdf(
      `Shipment-${toSafeFileName(record.number)}.pdf`,
      buildShipmentHtml(record, fleet, photoUriByKey, context),
    );
  });
}
