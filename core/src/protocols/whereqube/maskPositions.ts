import { getHeaderLength, joinVersion1Payload, listItems, VERSION_1_MARKER, WHEREQUBE_TAG } from './messages';

const POSITION_TAGS: number[] = [
  WHEREQUBE_TAG.latitude,
  WHEREQUBE_TAG.longitude,
  WHEREQUBE_TAG.storedLatitude,
  WHEREQUBE_TAG.storedLongitude,
];
/** By packet index, how many leading bytes of a version 0 packet are known to hold no position. */
const VERSION_0_KNOWN_BYTE_COUNTS = [20, 20, 17, 5, 1, 1, 1];
const VERSION_0_ENGINE_HOURS = { packetIndex: 6, startOffset: 5, endOffset: 9 };

function maskVersion0Packet(packet: number[], packetIndex: number): number[] {
  const { packetIndex: hoursIndex, startOffset, endOffset } = VERSION_0_ENGINE_HOURS;
  return packet.map((byte, offset) => {
    const isEngineHours = packetIndex === hoursIndex && offset >= startOffset && offset < endOffset;
    return isEngineHours || offset < (VERSION_0_KNOWN_BYTE_COUNTS[packetIndex] ?? 1) ? byte : 0;
  });
}

function maskVersion1Packets(packets: number[][]): number[][] {
  const payload = joinVersion1Payload(packets);
  const maskedPayload = payload.map(() => 0);
  for (const { tag, startOffset, endOffset } of listItems(payload)) {
    const keptBytes = payload.slice(startOffset, POSITION_TAGS.includes(tag) ? startOffset + 2 : endOffset);
    maskedPayload.splice(startOffset, keptBytes.length, ...keptBytes);
  }
  return packets.map((packet, index) => {
    const header = packet.slice(0, getHeaderLength(index));
    return [...header, ...maskedPayload.splice(0, packet.length - header.length)];
  });
}

/** `packets` have consecutive indexes. */
function maskMessage(packets: number[][]): number[][] {
  const [firstIndex, marker] = packets[0] ?? [];
  if (firstIndex !== 0) return packets.map((packet) => packet.map((byte, offset) => (offset === 0 ? byte : 0)));
  return marker === VERSION_1_MARKER ? maskVersion1Packets(packets) : packets.map(maskVersion0Packet);
}

/** Sets every byte of a position to 0, and every byte whose meaning is unknown. The result still decodes. */
export function maskWhereQubePositions(packets: number[][]): number[][] {
  const messages: number[][][] = [];
  for (const packet of packets) {
    const message = messages.at(-1);
    const continuesMessage = message?.[0]?.[0] === 0 && packet[0] === message.length;
    if (continuesMessage) message.push(packet);
    else messages.push([packet]);
  }
  return messages.flatMap(maskMessage);
}
