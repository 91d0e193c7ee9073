import type { PermissionStatus } from '../../adapters/types';
import type { BackgroundStatus } from './BackgroundService';

/** In the order in which they must be granted. */
export const RECORDING_PERMISSIONS = [
  'bluetooth',
  'bluetoothPower',
  'locationServices',
  'location',
  'backgroundLocation',
  'batteryExemption',
  'notifications',
  'exactAlarms',
] as const;
export type RecordingPermission = (typeof RECORDING_PERMISSIONS)[number];

/** Without these, driving is recorded but warnings are late or missing. */
const WARNING_PERMISSIONS: RecordingPermission[] = ['notifications', 'exactAlarms'];

export interface RecordingCondition {
  name: RecordingPermission | 'unit' | 'service' | 'link';
  isMet: boolean;
  stopsRecording: boolean;
}

interface RecordingInputs extends BackgroundStatus {
  statusByName: Partial<Record<RecordingPermission, PermissionStatus>>;
  isPaired: boolean;
  isConnected: boolean;
}

export function isPermissionMissing(status: PermissionStatus | undefined): boolean {
  return status === 'undetermined' || status === 'denied';
}

/** Lists what recording needs on this platform. A condition comes before those that depend on it. */
export function listRecordingConditions({
  statusByName,
  isPaired,
  isConnected,
  state,
  isTurnedOff,
}: RecordingInputs): RecordingCondition[] {
  const permissions = RECORDING_PERMISSIONS.filter((name) => statusByName[name] !== 'unneeded').map((name) => ({
    name,
    isMet: !isPermissionMissing(statusByName[name]),
    stopsRecording: !WARNING_PERMISSIONS.includes(name),
  }));
  const conditions: RecordingCondition[] = [{ name: 'unit', isMet: isPaired, stopsRecording: true }, ...permissions];
  if (!isPaired) return conditions;
  return [
    ...conditions,
    { name: 'service', isMet: state !== 'failed' && !isTurnedOff, stopsRecording: true },
    { name: 'link', isMet: isConnected, stopsRecording: true },
  ];
}

/** Finds the first reason for which driving would go unrecorded. A driver who is not at work need not be near a unit. */
export function findRecordingProblem(
  conditions: RecordingCondition[],
  isAtWork: boolean,
): RecordingCondition | undefined {
  const problem = conditions.find(({ isMet, stopsRecording }) => !isMet && stopsRecording);
  const needsTruck = problem?.name === 'unit' || problem?.name === 'link';
  return needsTruck && !isAtWork ? undefined : problem;
}
