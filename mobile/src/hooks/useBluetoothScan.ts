import type { Advertisement } from '@dutyline/core';
import { useEffect, useState } from 'react';
import type { ScanFailure } from '../adapters/types';
import { useServices } from './useServices';

interface BluetoothScan {
  advertisements: Advertisement[];
  failure: ScanFailure | null;
  restartScan: () => void;
}

/** Scans while the component is mounted, and lists each matching device once. `isMatch` must be a stable function. */
export function useBluetoothScan(isMatch: (advertisement: Advertisement) => boolean): BluetoothScan {
  const { bluetooth } = useServices().adapters;
  const [advertisements, setAdvertisements] = useState<Advertisement[]>([]);
  const [failure, setFailure] = useState<ScanFailure | null>(null);

  useEffect(() => {
    if (failure) return;
    return bluetooth.scan({
      onAdvertisement(advertisement) {
        if (!isMatch(advertisement)) return;
        setAdvertisements((found) =>
          found.some(({ bleId }) => bleId === advertisement.bleId) ? found : [...found, advertisement],
        );
      },
      onFailure: setFailure,
    });
  }, [bluetooth, isMatch, failure]);

  return { advertisements, failure, restartScan: () => setFailure(null) };
}
