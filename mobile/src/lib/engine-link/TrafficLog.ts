import { toTimestamp, type GattProfile, type VehicleBus } from '@dutyline/core';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { DeviceClock } from '../../adapters/types';

const MAX_CONNECTION_COUNT = 5;
const MAX_PART_LENGTH = 1000;

interface Transmission {
  /** Since the connection opened. */
  offsetMs: number;
  direction: 'sent' | 'received';
  bytes: number[];
}

interface ConnectionTraffic {
  profile: GattProfile;
  knownBus: VehicleBus | undefined;
  openedAt: string;
  openedElapsedMs: number;
  first: Transmission[];
  latest: Transmission[];
}

export type ExportedTransmission = [offsetMs: number, direction: Transmission['direction'], hex: string];

/** `first` starts with the connection, so it can be replayed. Transmissions between it and `latest` are omitted. */
export interface ExportedConnection extends Pick<ConnectionTraffic, 'knownBus' | 'openedAt'> {
  serviceUuid: string;
  first: ExportedTransmission[];
  latest: ExportedTransmission[];
}

function exportTransmissions({ maskPositions }: GattProfile, transmissions: Transmission[]): ExportedTransmission[] {
  const receivedPackets = transmissions.filter(({ direction }) => direction === 'received').map(({ bytes }) => bytes);
  const maskedPackets = maskPositions?.(receivedPackets) ?? receivedPackets;
  return transmissions.map(({ offsetMs, direction, bytes }) => {
    const exportedBytes = direction === 'received' ? (maskedPackets.shift() ?? []) : bytes;
    return [offsetMs, direction, bytesToHex(Uint8Array.from(exportedBytes))];
  });
}

/** Keeps the bytes of this process's latest connections to ELD units in memory, for the diagnostic file. */
export class TrafficLog {
  private connections: ConnectionTraffic[] = [];

  constructor(private readonly clock: DeviceClock) {}

  /** Returns the function that records one transmission of the new connection. */
  openConnection(
    profile: GattProfile,
    knownBus: VehicleBus | undefined,
  ): (direction: Transmission['direction'], bytes: Uint8Array) => void {
    const openedAt = toTimestamp(this.clock.now());
    const connection: ConnectionTraffic = {
      profile,
      knownBus,
      openedAt,
      openedElapsedMs: this.clock.readElapsedMs(),
      first: [],
      latest: [],
    };
    this.connections = [...this.connections, connection].slice(-MAX_CONNECTION_COUNT);

    return (direction, bytes) => {
      const { first, latest, openedElapsedMs } = connection;
      const transmissions = first.length < MAX_PART_LENGTH ? first : latest;
      transmissions.push({ offsetMs: this.clock.readElapsedMs() - openedElapsedMs, direction, bytes: [...bytes] });
      if (latest.length > MAX_PART_LENGTH) latest.shift();
    };
  }

  /** Returns the connections, oldest first, without the unit's positions. */
  exportConnections(): ExportedConnection[] {
    return this.connections.map(({ profile, knownBus, openedAt, first, latest }) => ({
      serviceUuid: profile.serviceUuid,
      knownBus,
      openedAt,
      first: exportTransmissions(profile, first),
      latest: exportTransmissions(profile, latest),
    }));
  }
}
