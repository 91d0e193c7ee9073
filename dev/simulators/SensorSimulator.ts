import { BTHOME_SERVICE_UUID, parseHexBytes, type Advertisement } from '@dutyline/core';
import { createStore } from 'zustand/vanilla';

export const SIMULATED_SENSORS = {
  temp: { serial: 'C4D1A0204001', name: 'Reefer' },
  door: { serial: 'C4:D1:A0:20:40:02', name: 'Rear door' },
  tire_pressure: { serial: '80EACA204003', name: 'Left steer tire' },
};

function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
}

/** A RuuviTag, a BTHome door sensor and a tire pressure sensor. They emit bytes, so the production decoders run. */
export class SensorSimulator {
  readonly store = createStore(() => ({ celsius: -18, isDoorOpen: false, kilopascals: 725 }));

  listAdvertisements(): Advertisement[] {
    const { celsius, isDoorOpen, kilopascals } = this.store.getState();
    const { temp, door, tire_pressure: tire } = SIMULATED_SENSORS;
    const empty = { serviceUuids: [], serviceData: {}, manufacturerData: null };
    return [
      {
        ...empty,
        bleId: temp.serial,
        name: 'Ruuvi 4001',
        manufacturerData: Uint8Array.of(
          0x99,
          0x04,
          5,
          ...encodeInteger(celsius / 0.005, 2).reverse(),
          ...new Uint8Array(15),
          ...parseHexBytes(temp.serial),
        ),
      },
      {
        ...empty,
        bleId: door.serial,
        name: 'SBDW-002C',
        serviceData: { [BTHOME_SERVICE_UUID]: Uint8Array.of(0x44, 0x01, 90, 0x2d, Number(isDoorOpen)) },
      },
      {
        ...empty,
        bleId: tire.serial,
        name: 'TPMS1_204003',
        manufacturerData: Uint8Array.of(
          0,
          1,
          ...parseHexBytes(tire.serial),
          ...encodeInteger(kilopascals * 1000, 4),
          ...encodeInteger(2500, 4),
          80,
          0,
        ),
      },
    ];
  }
}
