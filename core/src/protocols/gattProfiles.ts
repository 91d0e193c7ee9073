import { ElmProtocol } from './elm/ElmProtocol';
import type { EngineProtocol, VehicleBus } from './engineProtocol';
import { maskWhereQubePositions } from './whereqube/maskPositions';
import { WhereQubeProtocol } from './whereqube/WhereQubeProtocol';

/** What a Bluetooth device broadcasts. UUIDs are in their full lowercase form. */
export interface Advertisement {
  bleId: string;
  name: string | null;
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
  manufacturerData: Uint8Array | null;
}

export interface GattProfile {
  serviceUuid: string;
  notifyUuid: string;
  writeUuid: string;
  /** Written before notifications are enabled, if the write characteristic exists. */
  handshake?: Uint8Array;
  createProtocol(knownBus?: VehicleBus): EngineProtocol;
  /** Returns the unit's notifications without its positions. It is absent for a unit that has no GPS. */
  maskPositions?(packets: number[][]): number[][];
}

export function expandBluetoothUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function expandUuids(
  service: string,
  notify: string,
  write: string,
): Pick<GattProfile, 'serviceUuid' | 'notifyUuid' | 'writeUuid'> {
  return {
    serviceUuid: expandBluetoothUuid(service),
    notifyUuid: expandBluetoothUuid(notify),
    writeUuid: expandBluetoothUuid(write),
  };
}

const createElmProtocol = (knownBus?: VehicleBus): EngineProtocol => new ElmProtocol(knownBus);
const VLINKER_CHARACTERISTIC_UUID = 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f';

export const WHEREQUBE_PROFILE: GattProfile = {
  ...expandUuids('1816', '2a5b', '2a57'),
  handshake: Uint8Array.of(1, 2),
  createProtocol: () => new WhereQubeProtocol(),
  maskPositions: maskWhereQubePositions,
};

/** OBDLink CX and Veepeak. */
export const OBDLINK_PROFILE: GattProfile = {
  ...expandUuids('fff0', 'fff1', 'fff2'),
  createProtocol: createElmProtocol,
};

export const ELD_GATT_PROFILES: GattProfile[] = [
  WHEREQUBE_PROFILE,
  OBDLINK_PROFILE,
  // Vgate iCar Pro
  { ...expandUuids('18f0', '2af0', '2af1'), createProtocol: createElmProtocol },
  // LELink and other HM-10 modules
  { ...expandUuids('ffe0', 'ffe1', 'ffe1'), createProtocol: createElmProtocol },
  // Vgate vLinker
  {
    serviceUuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    notifyUuid: VLINKER_CHARACTERISTIC_UUID,
    writeUuid: VLINKER_CHARACTERISTIC_UUID,
    createProtocol: createElmProtocol,
  },
];
