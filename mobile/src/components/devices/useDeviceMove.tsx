import { isSameDevice, type Pairing } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useFleet } from '../../hooks/useCompanyState';
import { useServices } from '../../hooks/useServices';
import { getRefusalCode } from '../../utils/errorText';
import { MoveDeviceSheet } from './MoveDeviceSheet';

interface DeviceMove {
  /** Runs `savePairing`, but asks first if another truck or trailer has the device. */
  pairOrAsk(pairing: Pairing, savePairing: (allowsMove: boolean) => Promise<void>): Promise<void>;
  moveSheet: ReactNode;
}

export function useDeviceMove(): DeviceMove {
  const { engineLink } = useServices();
  const { devices } = useFleet();
  const [moveSheet, setMoveSheet] = useState<ReactNode>(null);
  return {
    moveSheet,
    async pairOrAsk(pairing, savePairing) {
      const askToMove = (fromAssetId?: string): void =>
        setMoveSheet(
          <MoveDeviceSheet
            fromAssetId={fromAssetId}
            onConfirm={() => savePairing(true)}
            onClose={() => setMoveSheet(null)}
          />,
        );
      const otherPairing = [...devices, ...engineLink.listUnits()].find(
        (device) => device.vehicleId !== pairing.vehicleId && isSameDevice(device, pairing),
      );
      if (otherPairing) return askToMove(otherPairing.vehicleId);
      try {
        await savePairing(false);
      } catch (error) {
        if (getRefusalCode(error) !== 'device_in_use') throw error;
        askToMove();
      }
    },
  };
}
