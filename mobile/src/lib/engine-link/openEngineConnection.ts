import {
  ELD_GATT_PROFILES,
  SECOND_MS,
  type EngineProtocol,
  type EngineSample,
  type ProtocolOutput,
  type StoredEngineRecord,
  type VehicleBus,
} from '@dutyline/core';
import type { AppAdapters, Unsubscribe } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { TrafficLog } from './TrafficLog';

/** A unit sends or answers far more often. After this long the link is dead, although the system still reports it. */
const SILENCE_TIMEOUT_MS = 45 * SECOND_MS;

interface ConnectionDependencies {
  adapters: Pick<AppAdapters, 'bluetooth' | 'clock' | 'logger'>;
  trafficLog: TrafficLog;
}

interface EngineConnectionListener {
  onConnect?(): void;
  onBusDetected?(bus: VehicleBus): void;
  onSample(sample: EngineSample): void;
  /** The unit's records are purged only after this resolves. Without it they stay on the unit. */
  saveStoredRecords?(records: StoredEngineRecord[], sample: EngineSample): Promise<void>;
  onDisconnect(): void;
}

interface Link {
  protocol: EngineProtocol;
  writeBytes(bytes: Uint8Array): void;
  recordTraffic: ReturnType<TrafficLog['openConnection']>;
  /** The first tick after the last bytes. Time without ticks does not count, because no command was sent in it. */
  silentSinceMs: number | null;
}

/** Connects to one ELD unit and runs its protocol until the link drops or the returned function is called. */
export function openEngineConnection(
  { adapters: { bluetooth, clock, logger }, trafficLog }: ConnectionDependencies,
  { bleId, bus }: { bleId: string; bus?: VehicleBus },
  listener: EngineConnectionListener,
): Unsubscribe {
  let link: Link | undefined;

  function writeAll(writes: Uint8Array[]): void {
    for (const bytes of writes) {
      link?.recordTraffic('sent', bytes);
      link?.writeBytes(bytes);
    }
  }

  function handleOutput({ samples, writes, download, detectedBus }: ProtocolOutput): void {
    writeAll(writes);
    if (detectedBus) listener.onBusDetected?.(detectedBus);
    if (download && listener.saveStoredRecords) {
      const saving = listener.saveStoredRecords(download.records, download.sample);
      runInBackground(
        logger,
        "storing the unit's records",
        saving.then(() => writeAll(download.purgeWrites)),
      );
    }
    // After the stored records, which precede them in time.
    for (const sample of samples) listener.onSample(sample);
  }

  function closeLink(): void {
    stopTicks();
    link = undefined;
  }

  const stopTicks = clock.subscribeToTicks(() => {
    if (!link) return;
    const elapsedMs = clock.readElapsedMs();
    link.silentSinceMs ??= elapsedMs;
    if (elapsedMs - link.silentSinceMs < SILENCE_TIMEOUT_MS)
      return handleOutput(link.protocol.checkTimeouts(elapsedMs));

    logger.logError('reconnecting to the unit', new Error(`no bytes arrived for ${SILENCE_TIMEOUT_MS} ms`));
    closeLink();
    disconnect();
    listener.onDisconnect();
  });

  const disconnect = bluetooth.connect(bleId, ELD_GATT_PROFILES, {
    onConnect(profile, writeBytes) {
      const protocol = profile.createProtocol(bus);
      link = { protocol, writeBytes, recordTraffic: trafficLog.openConnection(profile, bus), silentSinceMs: null };
      listener.onConnect?.();
      handleOutput(protocol.openSession(clock.readElapsedMs()));
    },
    onBytes(bytes) {
      if (!link) return;
      link.silentSinceMs = null;
      link.recordTraffic('received', bytes);
      handleOutput(link.protocol.receiveBytes(bytes, clock.readElapsedMs()));
    },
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
