import { toTimestamp, type FaultCode } from '@dutyline/core';
import { version as appVersion } from '../../../package.json';
import type { AppAdapters, LoggedError } from '../../adapters/types';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { EngineLink } from '../engine-link/EngineLink';
import type { ExportedConnection, TrafficLog } from '../engine-link/TrafficLog';
import type { AppClock } from '../time/AppClock';
import type { RecordingCondition } from './recordingConditions';

interface DiagnosticDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'listRecentErrors' | 'system'>;
  clock: AppClock;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
  trafficLog: TrafficLog;
}

export interface DiagnosticFile {
  appVersion: string;
  platform: string;
  appTime: string;
  deviceTime: string;
  unitSerial: string | null;
  activeFaults: FaultCode[];
  conditions: RecordingCondition[];
  errors: LoggedError[];
  connections: ExportedConnection[];
}

/** Collects what support needs to find out why a truck is not recorded. It has no token, name or coordinate. */
export async function buildDiagnosticFile(
  { adapters, clock, dutyTracker, engineLink, trafficLog }: DiagnosticDependencies,
  conditions: RecordingCondition[],
): Promise<DiagnosticFile> {
  return {
    appVersion,
    platform: adapters.system.describePlatform(),
    appTime: toTimestamp(clock.now()),
    deviceTime: toTimestamp(adapters.clock.now()),
    unitSerial: engineLink.store.getState().unit?.serial ?? null,
    activeFaults: dutyTracker.store.getState().activeFaults,
    conditions,
    errors: await adapters.listRecentErrors(),
    connections: trafficLog.exportConnections(),
  };
}
