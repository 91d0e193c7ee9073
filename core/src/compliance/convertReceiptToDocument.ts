import { joinDetails } from '../formatting';
import type { FuelReceipt, SupportingDocument } from '../schemas';

export function convertReceiptToDocument(
  { id, vehicleId, date, seller, jurisdiction, photoKey, deleted }: FuelReceipt,
  driverId: string | null,
): SupportingDocument {
  const isStateInSeller = seller.endsWith(` ${jurisdiction}`);
  return {
    id,
    driverId,
    vehicleId,
    date,
    type: 'fuel',
    at: null,
    location: null,
    isTranscribed: true,
    shippingDocument: '',
    note: isStateInSeller ? seller : joinDetails(seller, jurisdiction),
    photoKeys: photoKey ? [photoKey] : [],
    isWithdrawn: deleted,
  };
}
