import { isSameSerial } from '../protocols';
import type { Pairing } from '../schemas';

type DeviceIdentity = Pick<Pairing, 'type' | 'serial' | 'bleId'>;

const WHEREQUBE_SERIAL_PREFIX = 'WQ-';

/** An ELM327 adapter's serial is its Bluetooth name, which all adapters of one model share. */
export function isSameDevice(left: DeviceIdentity, right: DeviceIdentity): boolean {
  if (left.type !== right.type || !isSameSerial(left.serial, right.serial)) return false;
  const hasUniqueSerial = left.type !== 'eld' || left.serial.startsWith(WHEREQUBE_SERIAL_PREFIX);
  return hasUniqueSerial || left.bleId === right.bleId;
}
