import { ELD_GATT_PROFILES, parseHexBytes } from '@dutyline/core';

/** Feeds a connection of a diagnostic file to its protocol, and returns the engine samples. */
export function replayConnection({ serviceUuid, knownBus, first: transmissions }) {
  const protocol = ELD_GATT_PROFILES.find((profile) => profile.serviceUuid === serviceUuid).createProtocol(knownBus);
  const samples = [...protocol.openSession(0).samples];
  for (const [offsetMs, direction, hex] of transmissions) {
    const output =
      direction === 'received'
        ? protocol.receiveBytes(Uint8Array.from(parseHexBytes(hex)), offsetMs)
        : protocol.checkTimeouts(offsetMs);
    samples.push(...output.samples);
  }
  return samples;
}
