import { BTHOME_SERVICE_UUID, parseHexBytes, type Advertisement } from '@dutyline/core';
import { createStore } from 'zustand/vanilla';

export const SIMULATED_SENSORS = {
  temp: { serial: 'C4D1A0204001', name: 'Reefer' },
  door: { serial: 'C4:D1:A0:20:40:02', name: 'Rear door' },
  tire_pressure: { serial: '80EACA204003', name: 'Left steer tire' },
};

const RUUVI = { manufacturerId: 0x0499, dataFormat: 5, celsiusPerUnit: 0.005, unusedByteCount: 15 };
const BTHOME = { deviceInfo: 0x44, batteryId: 0x01, windowId: 0x2d };
const TPMS = { manufacturerId: 0x0100, centiCelsius: 2500, noAlarm: 0 };
const BATTERY_PERCENT = 80;

/** Little-endian. */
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
          ...encodeInteger(RUUVI.manufacturerId, 2),
          RUUVI.dataFormat,
          ...encodeInteger(celsius / RUUVI.celsiusPerUnit, 2).reverse(),
          ...new Uint8Array(RUUVI.unusedByteCount),
          ...parseHexBytes(temp.serial),
        ),
      },
      {
        ...empty,
        bleId: door.serial,
        name: 'SBDW-002C',
        serviceData: {
          [BTHOME_SERVICE_UUID]: Uint8Array.of(
            BTHOME.deviceInfo,
            BTHOME.batteryId,
            BATTERY_PERCENT,
            BTHOME.windowId,
            Number(isDoorOpen),
          ),
        },
      },
      {
        ...empty,
        bleId: tire.serial,
        name: 'TPMS1_204003',
        manufacturerData: Uint8Array.of(
          ...encodeInteger(TPMS.manufacturerId, 2),
          ...parseHexBytes(tire.serial),
          ...encodeInteger(kilopascals * 1000, 4),
          ...encodeInteger(TPMS.centiCelsius, 4),
          BATTERY_PERCENT,
          TPMS.noAlarm,
        ),
      },
    ];
  }
}
