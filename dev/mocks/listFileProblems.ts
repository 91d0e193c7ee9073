import { readOutputFile, RefusalError } from '@dutyline/core';

const FILE_NAME_PATTERN = /^[A-Za-z_]{5}\d{10}-[A-Za-z0-9]{9}$/;

/** The field formats of 49 CFR 395 Appendix A, section 7. */
const PATTERN_BY_FIELD: Record<string, RegExp> = {
  sequenceId: /^[0-9A-F]{1,4}$/,
  recordStatus: /^[1-4]$/,
  origin: /^[1-4]$/,
  eventType: /^[1-7]$/,
  eventCode: /^\d$/,
  date: /^(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])\d\d$/,
  time: /^([01]\d|2[0-3])[0-5]\d[0-5]\d$/,
  latitude: /^(-?\d{1,2}\.\d{1,2}|[XME])$/,
  longitude: /^(-?\d{1,3}\.\d{1,2}|[XME])$/,
};

function listFieldProblems(record: Record<string, string>): string[] {
  return Object.entries(record).flatMap(([name, value]) => {
    const pattern = PATTERN_BY_FIELD[name];
    return pattern && !pattern.test(value) ? [`${name} must match ${pattern}, received "${value}"`] : [];
  });
}

/** Validates an output file's name, characters, layout, check values and field formats. */
export function listFileProblems(fileName: string, text: string): string[] {
  if (!FILE_NAME_PATTERN.test(fileName)) return [`fileName must match ${FILE_NAME_PATTERN}, received "${fileName}"`];
  if (/[^ -~\r]/.test(text)) return ['the file must contain only printable ASCII and CR'];
  try {
    const records = Object.values(readOutputFile(text)).flat();
    return records.flatMap(listFieldProblems);
  } catch (error) {
    if (error instanceof RefusalError) return [error.message];
    throw error;
  }
}
