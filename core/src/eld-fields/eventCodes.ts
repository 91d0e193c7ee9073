import type { RegulatoryRow } from '../schemas';

export type RowCodes = Pick<RegulatoryRow, 'eventType' | 'eventCode'>;

// 49 CFR 395 Appendix A, Table 6: each output file row has an event type and a code within that type.
export const EVENT_TYPE = {
  dutyStatus: 1,
  intermediate: 2,
  specialStatus: 3,
  certification: 4,
  login: 5,
  power: 6,
  fault: 7,
} as const;

export const ROW_CODES = {
  OFF: { eventType: EVENT_TYPE.dutyStatus, eventCode: 1 },
  SB: { eventType: EVENT_TYPE.dutyStatus, eventCode: 2 },
  D: { eventType: EVENT_TYPE.dutyStatus, eventCode: 3 },
  ON: { eventType: EVENT_TYPE.dutyStatus, eventCode: 4 },
  intermediate: { eventType: EVENT_TYPE.intermediate, eventCode: 1 },
  personalIntermediate: { eventType: EVENT_TYPE.intermediate, eventCode: 2 },
  specialStatusCleared: { eventType: EVENT_TYPE.specialStatus, eventCode: 0 },
  PC: { eventType: EVENT_TYPE.specialStatus, eventCode: 1 },
  YM: { eventType: EVENT_TYPE.specialStatus, eventCode: 2 },
  login: { eventType: EVENT_TYPE.login, eventCode: 1 },
  logout: { eventType: EVENT_TYPE.login, eventCode: 2 },
  powerUp: { eventType: EVENT_TYPE.power, eventCode: 1 },
  personalPowerUp: { eventType: EVENT_TYPE.power, eventCode: 2 },
  shutDown: { eventType: EVENT_TYPE.power, eventCode: 3 },
  personalShutDown: { eventType: EVENT_TYPE.power, eventCode: 4 },
  malfunction: { eventType: EVENT_TYPE.fault, eventCode: 1 },
  malfunctionCleared: { eventType: EVENT_TYPE.fault, eventCode: 2 },
  diagnostic: { eventType: EVENT_TYPE.fault, eventCode: 3 },
  diagnosticCleared: { eventType: EVENT_TYPE.fault, eventCode: 4 },
} satisfies Record<string, RowCodes>;

const DUTY_ROW_TYPES: number[] = [EVENT_TYPE.dutyStatus, EVENT_TYPE.intermediate, EVENT_TYPE.specialStatus];

export function hasRowCodes(row: RowCodes, ...candidates: RowCodes[]): boolean {
  return candidates.some(({ eventType, eventCode }) => row.eventType === eventType && row.eventCode === eventCode);
}

/** Returns true for the rows of the file's event list. Only they have a check value. */
export function isDutyRow({ eventType }: RowCodes): boolean {
  return DUTY_ROW_TYPES.includes(eventType);
}
