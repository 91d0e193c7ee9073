import type { Logger } from '../../utils/logging';
import type { NativeClock } from '../deviceClock';
import type { Bluetooth } from '../types';
import { BleConnection } from './BleConnection';
import { BleScanner } from './BleScanner';

export function createNativeBluetooth(clock: NativeClock, logger: Logger): Bluetooth {
  const scanner = new BleScanner(clock, logger);
  // A connection opens after the previous one has closed; otherwise that cancellation would end the new one.
  let lastClose = Promise.resolve();

  return {
    scan: (listener) => scanner.addListener(listener),
    connect(bleId, profiles, listener) {
      const connection = new BleConnection(
        bleId,
        {
          ...listener,
          onBytes(bytes) {
            listener.onBytes(bytes);
            clock.emitTick();
          },
        },
        { clock, logger, scanner },
      );
      void lastClose.then(() => connection.open(profiles));
      return () => {
        lastClose = connection.close();
      };
    },
  };
}
