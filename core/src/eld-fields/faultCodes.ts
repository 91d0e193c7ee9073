// 49 CFR 395 Appendix A, Table 4: a malfunction has a letter code, and a diagnostic has a digit.
export const MALFUNCTION = {
  power: 'P',
  engineSync: 'E',
  timing: 'T',
  positioning: 'L',
  recording: 'R',
  transfer: 'S',
} as const;
export const DIAGNOSTIC = {
  power: '1',
  engineSync: '2',
  missingData: '3',
  transfer: '4',
  unidentifiedDriving: '5',
} as const;

export type MalfunctionCode = (typeof MALFUNCTION)[keyof typeof MALFUNCTION];
export type FaultCode = MalfunctionCode | (typeof DIAGNOSTIC)[keyof typeof DIAGNOSTIC];

export const MALFUNCTION_CODES: MalfunctionCode[] = Object.values(MALFUNCTION);

export function isMalfunction(code: FaultCode): boolean {
  return MALFUNCTION_CODES.some((malfunctionCode) => malfunctionCode === code);
}
