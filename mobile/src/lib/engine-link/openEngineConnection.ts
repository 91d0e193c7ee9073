import {
  ELD_GATT_PROFILES,
  type EngineProtocol,
  type EngineSample,
  type ProtocolOutput,
  type StoredEngineRecord,
} from '@dutyline/core';
import type { AppAdapters, Unsubscribe } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';

interface EngineConnectionListener {
  onConnect?(): void;
  onSample(sample: EngineSample): void;
  /** The unit's records are purged only after this resolves. Without it they stay on the unit. */
  saveStoredRecords?(records: StoredEngineRecord[], sample: EngineSample): Promise<void>;
  onDisconnect(): void;
}

/** Connects to one ELD unit and runs its protocol until the link drops or the returned function is called. */
export function openEngineConnection(
  { bluetooth, clock, logger }: Pick<AppAdapters, 'bluetooth' | 'clock' | 'logger'>,
  bleId: string,
  listener: EngineConnectionListener,
): Unsubscribe {
  let link: { protocol: EngineProtocol; writeBytes: (bytes: Uint8Array) => void } | undefined;

  const writeAll = (writes: Uint8Array[]): void => writes.forEach((bytes) => link?.writeBytes(bytes));
  const handleOutput = ({ samples, writes, download }: ProtocolOutput): void => {
    writeAll(writes);
    if (download && listener.saveStoredRecords)
      runInBackground(
        logger,
        "storing the unit's records",
        listener.saveStoredRecords(download.records, download.sample).then(() => writeAll(download.purgeWrites)),
      );
    // After the stored records, which precede them in time.
    samples.forEach((sample) => listener.onSample(sample));
  };

  const stopTicks = clock.subscribeToTicks(
    () => link && handleOutput(link.protocol.checkTimeouts(clock.readElapsedMs())),
  );
  const closeLink = (): void => {
    stopTicks();
    link = undefined;
  };
  const disconnect = bluetooth.connect(bleId, ELD_GATT_PROFILES, {
    onConnect(profile, writeBytes) {
      link = { protocol: profile.createProtocol(), writeBytes };
      listener.onConnect?.();
      handleOutput(link.protocol.openSession(clock.readElapsedMs()));
    },
    onBytes: (bytes) => link && handleOutput(link.protocol.receiveBytes(bytes, clock.readElapsedMs())),
    onDisconnect() {
      closeLink();
      listener.onDisconnect();
    },
  });

  return () => {
    closeLink();
    disconnect();
  };
}
