import { SECOND_MS } from '../../time';
import type { EngineProtocol, ProtocolOutput, StoredEngineRecord } from '../engineProtocol';
import { decodeVersion0Message, decodeVersion1Message, VERSION_1_MARKER, type WhereQubeMessage } from './messages';

export { WHEREQUBE_TAG } from './messages';

const VERSION_0_PACKET_COUNT = 7;
/** Live samples wait this long for a download, so that an interrupted drive continues instead of starting again. */
const MAX_SAMPLE_DELAY_MS = 15 * SECOND_MS;

const START_DOWNLOAD = Uint8Array.of(2, 1);
const STOP_DOWNLOAD = Uint8Array.of(2, 0);
const PURGE_RECORDS = Uint8Array.of(3, 1);

/** Geometris whereQube. The unit pushes messages as numbered packets, one per notification. */
export class WhereQubeProtocol implements EngineProtocol {
  private packets: number[][] = [];
  private download: { startMs: number; expectedCount: number; records: StoredEngineRecord[] } | null = null;
  private hasDownloaded = false;

  openSession(): ProtocolOutput {
    return { samples: [], writes: [] };
  }

  checkTimeouts(): ProtocolOutput {
    return { samples: [], writes: [] };
  }

  receiveBytes(bytes: Uint8Array, nowMs: number): ProtocolOutput {
    const message = this.assembleMessage([...bytes]);
    if (!message) return { samples: [], writes: [] };
    const output = this.continueDownload(message, nowMs);
    if (this.hasDownloaded || !this.download) return { ...output, samples: [message.sample] };

    const isSampleHeld = nowMs - this.download.startMs < MAX_SAMPLE_DELAY_MS;
    return { ...output, samples: isSampleHeld ? [] : [{ ...message.sample, isDownloading: true }] };
  }

  /** Returns a message when `packet` completes it. A message with a missing packet is dropped. */
  private assembleMessage(packet: number[]): WhereQubeMessage | null {
    if (packet[0] !== this.packets.length) this.packets = [];
    if (packet[0] === this.packets.length) this.packets.push(packet);

    const [, marker, , packetCount] = this.packets[0] ?? [];
    const isVersion1 = marker === VERSION_1_MARKER;
    if (this.packets.length !== (isVersion1 ? packetCount : VERSION_0_PACKET_COUNT)) return null;
    const packets = this.packets.splice(0);
    return isVersion1 ? decodeVersion1Message(packets) : decodeVersion0Message(packets);
  }

  /** Downloads the stored records once per connection; the unit stores none while a phone is connected. */
  private continueDownload(
    { sample, storedCount = 0, storedRecord }: WhereQubeMessage,
    nowMs: number,
  ): Omit<ProtocolOutput, 'samples'> {
    if (this.hasDownloaded) return { writes: [] };
    if (!this.download) {
      if (storedCount <= 0) return { writes: [] };
      this.download = { startMs: nowMs, expectedCount: storedCount, records: [] };
      return { writes: [START_DOWNLOAD] };
    }
    const { records, expectedCount } = this.download;
    if (storedRecord) records.push(storedRecord);
    if (records.length < expectedCount) return { writes: [] };
    this.hasDownloaded = true;
    return { writes: [STOP_DOWNLOAD], download: { records, sample, purgeWrites: [PURGE_RECORDS] } };
  }
}
