import { KILOMETERS_PER_MILE } from '../../geo/coordinates';
import { decodeAscii, parseHexBytes, readUnsigned } from '../bytes';
import { mergeSamples, parseVin, scaleValue, type EngineSample } from '../engineProtocol';

/** An 11-bit or 29-bit CAN identifier, then an ISO-TP frame. */
const CAN_LINE_PATTERN = /^(7E[0-9A-F]|18DAF1[0-9A-F]{2})((?:[0-9A-F]{2})+)$/;
/**
 * A message between a header and a checksum. J1850 and ISO 9141 have a priority, 6B and the sender. ISO 14230 has 80
 * plus the length, F1 and the sender; with a plain 80, the length follows the sender.
 */
const FRAMED_LINE_PATTERN = /^(?:4[18]6B..|80F1....|[89A-F].F1..)((?:[0-9A-F]{2})+)[0-9A-F]{2}$/;
/** A message when headers are off. */
const BARE_LINE_PATTERN = /^((?:[0-9A-F]{2})+)$/;
/** One part of a multi-frame message when headers are off. */
const NUMBERED_LINE_PATTERN = /^[0-9A-F]:((?:[0-9A-F]{2})+)$/;

/** Joins the ISO-TP frames of each sender. */
function assembleCanMessages(lines: string[]): number[][] {
  const messages: { sender: string; length: number; bytes: number[] }[] = [];
  for (const line of lines) {
    const [, sender, hex] = CAN_LINE_PATTERN.exec(line) ?? [];
    if (!sender || !hex) continue;
    const [control = 0, ...data] = parseHexBytes(hex);
    const frameType = control >> 4;
    if (frameType === 0) messages.push({ sender, length: control, bytes: data });
    if (frameType === 1)
      messages.push({ sender, length: (control & 0xf) * 256 + (data[0] ?? 0), bytes: data.slice(1) });
    if (frameType === 2) messages.findLast((message) => message.sender === sender)?.bytes.push(...data);
  }
  return messages.map(({ bytes, length }) => bytes.slice(0, length));
}

function listMessages(responseLines: string[]): number[][] {
  const lines = responseLines.map((line) => line.replaceAll(' ', ''));
  const numberedHex = lines.map((line) => NUMBERED_LINE_PATTERN.exec(line)?.[1] ?? '').join('');
  const plainHexes = lines.map((line) => (FRAMED_LINE_PATTERN.exec(line) ?? BARE_LINE_PATTERN.exec(line))?.[1] ?? '');
  return [...assembleCanMessages(lines), ...[numberedHex, ...plainHexes].map(parseHexBytes)];
}

function decodeCurrentData([service, pid, ...data]: number[]): EngineSample {
  if (service !== 0x41) return {};
  if (pid === 0x0d) return { speedMph: scaleValue(data[0], 1 / KILOMETERS_PER_MILE) };
  if (pid === 0x0c) return { engineRpm: scaleValue(readUnsigned(data, 0, 2, 'big'), 0.25) };
  if (pid === 0xa6) return { odometer: scaleValue(readUnsigned(data, 0, 4, 'big'), 0.1 / KILOMETERS_PER_MILE) };
  // Bit 0 of the first byte says that the total run time is supported.
  if (pid === 0x7f && (data[0] ?? 0) & 1) return { engineHours: scaleValue(readUnsigned(data, 1, 4, 'big'), 1 / 3600) };
  return {};
}

export function decodeObdResponse(lines: string[]): EngineSample {
  const messages = listMessages(lines);
  // Before CAN, the VIN arrives as five numbered messages with leading zero bytes.
  const vinBytes = messages
    .filter(([service, pid]) => service === 0x49 && pid === 0x02)
    .flatMap((message) => message.slice(3));
  return mergeSamples([...messages.map(decodeCurrentData), { vin: parseVin(decodeAscii(vinBytes.filter(Boolean))) }]);
}
