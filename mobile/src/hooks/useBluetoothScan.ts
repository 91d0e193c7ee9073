import type { Advertisement } from '@dutyline/core';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

interface BluetoothScan {
  advertisements: Advertisement[];
  hasFailed: boolean;
  restartScan: () => void;
}

/** Scans while the component is mounted, and lists each matching device once. `isMatch` must be a stable function. */
export function useBluetoothScan(isMatch: (advertisement: Advertisement) => boolean): BluetoothScan {
  const { bluetooth } = useServices().adapters;
  const [advertisements, setAdvertisements] = useState<Advertisement[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    return bluetooth.scan({
      onAdvertisement(advertisement) {
        if (!isMatch(advertisement)) return;
        setAdvertisements((found) =>
          found.some(({ bleId }) => bleId === advertisement.bleId) ? found : [...found, advertisement],
        );
      },
      onFailure: () => setHasFailed(true),
    });
  }, [bluetooth, isMatch, hasFailed]);

  return { advertisements, hasFailed, restartScan: () => setHasFailed(false) };
}
