import { SECOND_MS } from '../time';

const HARSH_MPH_PER_SECOND = 7;
/** No truck gains or loses speed faster than these, so a larger change is a bad sample. */
const MAX_GAIN_MPH_PER_SECOND = 6;
const MAX_LOSS_MPH_PER_SECOND = 25;
/** Bluetooth delivers samples in bursts, so a shorter interval says nothing about the rate. */
const MIN_INTERVAL_MS = SECOND_MS / 2;
const MAX_INTERVAL_MS = 2 * SECOND_MS;
const MIN_EVENT_INTERVAL_MS = 10 * SECOND_MS;

interface SpeedSample {
  atMs: number;
  speedMph: number;
}

function getMphPerSecond(from: SpeedSample, to: SpeedSample): number {
  return ((to.speedMph - from.speedMph) * SECOND_MS) / (to.atMs - from.atMs);
}

export class HarshBrakeDetector {
  private samples: SpeedSample[] = [];
  private lastEventMs = -Infinity;

  /** Returns the sample at which harsh braking began. The samples on either side of the drop must confirm it. */
  addSample(sample: SpeedSample): SpeedSample | undefined {
    if (Math.abs(sample.atMs - (this.samples.at(-1)?.atMs ?? -Infinity)) < MIN_INTERVAL_MS) return undefined;
    this.samples = [...this.samples.slice(-3), sample];
    const [before, start, end, after] = this.samples;
    if (!before || !start || !end || !after) return undefined;

    const lossPerSecond = -getMphPerSecond(start, end);
    const isHarsh = lossPerSecond >= HARSH_MPH_PER_SECOND && end.atMs - start.atMs <= MAX_INTERVAL_MS;
    const isPlausible =
      lossPerSecond <= MAX_LOSS_MPH_PER_SECOND &&
      Math.max(getMphPerSecond(before, start), getMphPerSecond(end, after)) <= MAX_GAIN_MPH_PER_SECOND;
    if (!isHarsh || !isPlausible || start.atMs - this.lastEventMs < MIN_EVENT_INTERVAL_MS) return undefined;
    this.lastEventMs = start.atMs;
    return start;
  }
}
