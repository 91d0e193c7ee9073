import { sumBy } from '../collections';
import type { DutyEvent } from '../schemas';
import { formatFileCoordinates, formatFileDateTime, formatFileEngineHours, formatFileMiles } from './eventFields';

/** 49 CFR 395 Appendix A, Table 3: a letter or digit is worth its ASCII code minus 48, and any other character 0. */
function sumCharacters(text: string): number {
  const alphanumericText = text.replace(/[^0-9A-Za-z]/g, '');
  let sum = 0;
  for (let index = 0; index < alphanumericText.length; index += 1) sum += alphanumericText.charCodeAt(index) - 48;
  return sum;
}

function rotateByteLeft3(value: number): number {
  const byte = value & 0xff;
  return ((byte << 3) | (byte >> 5)) & 0xff;
}

function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, '0');
}

/** Appendix A 4.4.5.1: the character sum of ten fields, rotated left by 3 bits, XOR 0xC3. */
export function computeEventCheckValue(
  event: Omit<DutyEvent, 'regulatoryRows'>,
  eventType: number,
  eventCode: number,
): string {
  const fields = [
    eventType,
    eventCode,
    ...formatFileDateTime(event),
    formatFileMiles(event.accumulatedMiles),
    formatFileEngineHours(event.elapsedEngineHours),
    // PC coordinates are stored with one decimal, and the extra zero adds nothing to the sum.
    ...formatFileCoordinates(event, 2),
    event.unitNumber,
    event.eldUsername,
  ];
  return formatHexByte(rotateByteLeft3(sumCharacters(fields.join(''))) ^ 0xc3);
}

/** Appendix A 4.4.5.2: the character sum of `line`, rotated left by 3 bits, XOR 0x96. */
export function computeLineCheckValue(line: string): string {
  return formatHexByte(rotateByteLeft3(sumCharacters(line)) ^ 0x96);
}

/** Appendix A 4.4.5.3. The two bytes of the sum rotate separately. */
export function computeFileCheckValue(lineCheckValues: string[]): string {
  const sum = sumBy(lineCheckValues, (value) => parseInt(value, 16));
  return formatHexByte(rotateByteLeft3(sum >> 8) ^ 0x96) + formatHexByte(rotateByteLeft3(sum) ^ 0x9c);
}
