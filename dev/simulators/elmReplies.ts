import { encodeAscii, KILOMETERS_PER_MILE } from '@dutyline/core';
import type { SimulatedSample } from './TruckSimulator';

function formatHex(value: number, byteCount: number): string {
  return Math.round(value)
    .toString(16)
    .toUpperCase()
    .padStart(byteCount * 2, '0');
}

function formatLittleEndian(value: number, byteCount: number): string {
  return splitHex(formatHex(value, byteCount), 1).reverse().join('');
}

function splitHex(hex: string, byteCount: number): string[] {
  return hex.match(new RegExp(`.{1,${byteCount * 2}}`, 'g')) ?? [];
}

function formatText(text: string): string {
  return [...encodeAscii(text)].map((byte) => formatHex(byte, 1)).join('');
}

function buildJ1939Replies({
  speedMph,
  engineRpm,
  odometer,
  engineHours,
  vin,
}: SimulatedSample): Record<string, string[]> {
  return {
    'ATMP FEF1 8': [
      '18FEF117FFFFFFFFFFFFFFFF',
      `18FEF100FF${formatLittleEndian(speedMph * KILOMETERS_PER_MILE * 256, 2)}FFFFFFFFFF`,
    ],
    'ATMP F004 2': [`0CF00400FFFFFF${formatLittleEndian(engineRpm * 8, 2)}FFFFFF`],
    'ATMP FEC1 2': [`18FEC100${formatLittleEndian(odometer * KILOMETERS_PER_MILE * 200, 4)}FFFFFFFF`],
    '00FEE5': [`18FEE500${formatLittleEndian(engineHours * 20, 4)}FFFFFFFF`],
    '00FEEC': [
      '012',
      ...splitHex(formatText(`${vin}*`), 7).map((hex, index) => `1CEBF9000${index + 1}${hex.padEnd(14, 'F')}`),
    ],
  };
}

/** A light truck that reports neither its odometer nor its engine hours. */
function buildObdReplies({ speedMph, engineRpm, vin }: SimulatedSample): Record<string, string[]> {
  const vinHex = formatText(vin);
  return {
    'STP 42': ['?'],
    '0100': ['SEARCHING...', '7E8064100BE3FA813'],
    ATDPN: ['A6'],
    '010D': [`7E803410D${formatHex(speedMph * KILOMETERS_PER_MILE, 1)}`],
    '010C': [`7E804410C${formatHex(engineRpm * 4, 2)}`],
    '0902': [
      `7E81014490201${vinHex.slice(0, 6)}`,
      ...splitHex(vinHex.slice(6), 7).map((hex, index) => `7E82${index + 1}${hex}`),
    ],
  };
}

/** Returns the adapter's reply lines, or null for a monitor that hears nothing and so never replies. */
export function getElmReply(bus: 'J1939' | 'OBD-II', command: string, sample: SimulatedSample): string[] | null {
  if (command === '') return ['STOPPED'];
  if (command === 'ATZ') return ['ELM327 v1.4b'];
  const replyByCommand = bus === 'J1939' ? buildJ1939Replies(sample) : buildObdReplies(sample);
  const reply = replyByCommand[command];
  if (reply) return reply;
  const isMonitorCommand = command.startsWith('ATMP');
  if (isMonitorCommand) return null;
  const isAdapterCommand = /^(AT|ST)/.test(command);
  return [isAdapterCommand ? 'OK' : 'NO DATA'];
}
