import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeAscii, parseHexBytes } from './bytes';
import { ElmProtocol } from './elm/ElmProtocol';
import { decodeJ1939Response, PGN } from './elm/j1939';
import { decodeObdResponse } from './elm/obd2';
import { WhereQubeProtocol } from './whereqube/WhereQubeProtocol';

const PROPERTY_OPTIONS = { seed: 1939, numRuns: 500 };

function listSamples(protocol, chunks) {
  protocol.openSession(0);
  return chunks.flatMap((chunk) => protocol.receiveBytes(Uint8Array.from(chunk), 0).samples);
}

function generateSplits(bytes) {
  return fc.uniqueArray(fc.integer({ min: 1, max: bytes.length - 1 })).map((cuts) => {
    const starts = [0, ...cuts.sort((left, right) => left - right)];
    return starts.map((start, index) => bytes.slice(start, starts[index + 1]));
  });
}

describe('J1939', () => {
  it('takes the speed from the one sender that has it', () => {
    expect(
      decodeJ1939Response(['18FEF117FFFFFFFFFFFFFFFF', '18FEF147FF0064FFFFFFFFFF'], PGN.speed).speedMph,
    ).toBeCloseTo(62.137);
  });

  it('leaves a value that is not available unknown', () => {
    expect(decodeJ1939Response(['18FEF100FFFFFFFFFFFFFFFF'], PGN.speed)).toEqual({});
  });

  it('discards a corrupt frame', () => {
    expect(decodeJ1939Response(['18FEF100FF0064FFFFFFFFFF<RX ERROR'], PGN.speed)).toEqual({});
  });

  it('assembles a VIN from several packets', () => {
    const lines = ['012', '1CEBF900013158584558414D', '1CEBF9000250384C45303030', '1CEBF900033132332AFFFFFF'];

    expect(decodeJ1939Response(lines, PGN.vin)).toEqual({ vin: '1XXEXAMP8LE000123' });
  });
});

describe('OBD-II', () => {
  it.each([
    ['11-bit CAN', '7E804410C0FA0'],
    ['29-bit CAN', '18DAF11004410C0FA0'],
    ['J1850 VPW and ISO 9141', '486B10410C0FA07B'],
    ['J1850 PWM', '41 6B 10 41 0C 0F A0 7B'],
    ['ISO 14230', '84 F1 11 41 0C 0F A0 82'],
    ['ISO 14230 with a length byte', '80 F1 11 04 41 0C 0F A0 82'],
    ['CAN with padding', '7E8 04 41 0C 0F A0 AA AA AA'],
    ['any bus with headers off', '41 0C 0F A0'],
  ])('decodes engine speed on %s', (_bus, line) => {
    expect(decodeObdResponse([line])).toEqual({ engineRpm: 1000 });
  });

  it('decodes a speed with an ISO 14230 header', () => {
    expect(decodeObdResponse(['BUS INIT: OK', '83 F1 11 41 0D 50 23']).speedMph).toBeCloseTo(49.7, 1);
  });

  const vinParts = ['01 00 00 00 31', '02 58 58 45 58', '03 41 4D 50 38', '04 4C 45 30 30', '05 30 31 32 33'];

  it.each([
    ['CAN', ['7E8 10 14 49 02 01 31 58 58', '7E8 21 45 58 41 4D 50 38 4C', '7E8 22 45 30 30 30 31 32 33']],
    ['CAN with headers off', ['014', '0: 49 02 01 31 58 58', '1: 45 58 41 4D 50 38 4C', '2: 45 30 30 30 31 32 33']],
    ['J1850 with headers off', vinParts.map((part) => `49 02 ${part}`)],
    ['ISO 9141', vinParts.map((part) => `48 6B 10 49 02 ${part} FF`)],
    ['ISO 14230', vinParts.map((part) => `87 F1 11 49 02 ${part} FF`)],
  ])('assembles a VIN on %s', (_bus, lines) => {
    expect(decodeObdResponse(lines)).toEqual({ vin: '1XXEXAMP8LE000123' });
  });

  it('leaves the value unknown after NO DATA', () => {
    expect(decodeObdResponse(['NO DATA'])).toEqual({});
  });
});

describe('ELM327 session', () => {
  const speedFrame = '18FEF100FF0064FFFFFFFFFF';
  const rpmFrame = '0CF00400FFFFFF401FFFFFFF';
  const replies = [
    '\0ATZ\r\rELM327 v1.4b',
    ...Array(7).fill('OK'),
    rpmFrame,
    speedFrame,
    rpmFrame,
    '18FEC100400D0300FFFFFFFF',
    'NO DATA',
    'NO DATA',
    speedFrame,
  ];
  const stream = [...encodeAscii(replies.map((reply) => `${reply}\r\r>`).join(''))];

  it('gives the same sample wherever the stream is split', () => {
    fc.assert(
      fc.property(generateSplits(stream), (chunks) => {
        expect(listSamples(new ElmProtocol(), chunks)).toEqual([
          { speedMph: expect.closeTo(62.137), engineRpm: 1000, odometer: expect.closeTo(621.371) },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('interrupts an unanswered command with a space', () => {
    const protocol = new ElmProtocol();
    protocol.openSession(0);

    expect(protocol.checkTimeouts(3000).writes).toEqual([encodeAscii(' ')]);
  });
});

describe('whereQube', () => {
  // Odometer 100,000 km, engine speed 1,200 rpm, road speed not available.
  const payload = parseHexBytes('0000' + '02000100A086' + '03000000B004' + '0500FFFFFFFF');
  const buildPackets = (parts) =>
    parts.map((part, index) => (index === 0 ? [0, 0xcb, 1, parts.length, 0, ...part] : [index, ...part]));

  it('gives the same sample wherever the message is split into packets', () => {
    fc.assert(
      fc.property(generateSplits(payload), (parts) => {
        expect(listSamples(new WhereQubeProtocol(), buildPackets(parts))).toEqual([
          { odometer: expect.closeTo(62_137.119), engineRpm: 1200 },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('drops a message with a missing packet', () => {
    const [first, , third] = buildPackets([payload.slice(0, 8), payload.slice(8, 14), payload.slice(14)]);

    expect(listSamples(new WhereQubeProtocol(), [first, third])).toEqual([]);
  });

  it('decodes a version 0 message', () => {
    const packets = [
      [0, ...encodeAscii('1XXEXAMP8LE00012')],
      [1, ...encodeAscii('3')],
      parseHexBytes('02FFFFFFFF580200000000000000000000'),
      [3],
      [4],
      [5],
      parseHexBytes('060000000064000000'),
    ];

    expect(listSamples(new WhereQubeProtocol(), packets)).toEqual([
      { vin: '1XXEXAMP8LE000123', engineRpm: 600, speedMph: 0, engineHours: 10 },
    ]);
  });
});

describe('random input', () => {
  const packetArbitrary = fc
    .tuple(
      fc.constantFrom([], [0, 0xcb, 1, 1, 0, 0, 0, 1, 0], [0, 0xcb, 1, 2], [1], [0x3e]),
      fc.uint8Array({ maxLength: 60 }),
    )
    .map(([header, bytes]) => [...header, ...bytes]);

  it.each([ElmProtocol, WhereQubeProtocol])('never makes %o throw', (Protocol) => {
    fc.assert(
      fc.property(fc.array(packetArbitrary, { size: 'medium' }), (packets) => {
        expect(() => listSamples(new Protocol(), packets)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never decodes to NaN', () => {
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^(7E8|7E803410D|18FEF100|1CEBFF00|41)[0-9A-F]{0,16}$/)), (lines) => {
        expect(Object.values({ ...decodeObdResponse(lines), ...decodeJ1939Response(lines, PGN.vin) })).not.toContain(
          NaN,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
