import type { ReadingSummary } from '../schemas';
import { DAY_MS, getDurationMs, MINUTE_MS, toTimeRange, toTimestamp, type Interval } from '../time';

/** Three missed uploads. */
export const STALE_READING_MS = 15 * MINUTE_MS;
const CHART_BUCKET_COUNT = 500;

export interface RecordedReading {
  atMs: number;
  value: number;
  /** The limit that `value` was beyond when it was measured. */
  threshold: number | null;
}

interface Extremes {
  lowest: RecordedReading;
  highest: RecordedReading;
  last: RecordedReading;
}

interface Excursion extends Interval {
  threshold: number;
  peakValue: number;
}

function extendExtremes(extremes: Extremes | undefined, reading: RecordedReading): Extremes {
  return {
    lowest: extremes && extremes.lowest.value <= reading.value ? extremes.lowest : reading,
    highest: extremes && extremes.highest.value >= reading.value ? extremes.highest : reading,
    last: reading,
  };
}

function convertReading({ atMs, value }: RecordedReading): ReadingSummary['readings'][number] {
  return { at: toTimestamp(atMs), value };
}

/** Summarizes the readings of one period, which it receives in order, without keeping them. */
export class ReadingSummarizer {
  private readonly isLongPeriod: boolean;
  private readonly bucketMs: number;
  private readonly extremesByBucket = new Map<number, Extremes>();
  private readonly excursions: Excursion[] = [];
  private readonly gaps: Interval[] = [];
  private openExcursion: Excursion | undefined;
  private extremes: Extremes | undefined;
  private readingCount = 0;

  constructor(private readonly period: Interval) {
    this.isLongPeriod = getDurationMs(period) > DAY_MS;
    this.bucketMs = this.isLongPeriod ? getDurationMs(period) / CHART_BUCKET_COUNT : MINUTE_MS;
  }

  addReading(reading: RecordedReading): void {
    const gap = this.findGapBefore(reading.atMs);
    if (gap) {
      this.gaps.push(gap);
      this.openExcursion = undefined;
    }
    this.updateExcursion(reading);
    const bucketIndex = Math.floor(reading.atMs / this.bucketMs);
    this.extremesByBucket.set(bucketIndex, extendExtremes(this.extremesByBucket.get(bucketIndex), reading));
    this.extremes = extendExtremes(this.extremes, reading);
    this.readingCount += 1;
  }

  getSummary(): ReadingSummary {
    const finalGap = this.findGapBefore(this.period.endMs);
    return {
      readings: [...this.extremesByBucket.values()]
        .flatMap((bucket) => this.listChartReadings(bucket))
        .map(convertReading),
      readingCount: this.readingCount,
      lowest: this.extremes ? convertReading(this.extremes.lowest) : null,
      highest: this.extremes ? convertReading(this.extremes.highest) : null,
      excursions: this.excursions.map(({ threshold, peakValue, ...interval }) => ({
        ...toTimeRange(interval),
        threshold,
        peakValue,
      })),
      gaps: (finalGap ? [...this.gaps, finalGap] : this.gaps).map(toTimeRange),
    };
  }

  private findGapBefore(endMs: number): Interval | undefined {
    const startMs = this.extremes?.last.atMs ?? this.period.startMs;
    return endMs - startMs > STALE_READING_MS ? { startMs, endMs } : undefined;
  }

  /** An excursion lasts until the first reading that is not beyond its limit, or until its last one before a gap. */
  private updateExcursion({ atMs, value, threshold }: RecordedReading): void {
    const excursion = this.openExcursion;
    if (excursion) excursion.endMs = atMs;
    if (threshold === null) {
      this.openExcursion = undefined;
    } else if (excursion?.threshold !== threshold) {
      this.openExcursion = { startMs: atMs, endMs: atMs, threshold, peakValue: value };
      this.excursions.push(this.openExcursion);
    } else if (Math.abs(value - threshold) > Math.abs(excursion.peakValue - threshold)) {
      excursion.peakValue = value;
    }
  }

  private listChartReadings({ lowest, highest, last }: Extremes): RecordedReading[] {
    if (!this.isLongPeriod) return [last];
    return [...new Set([lowest, highest])].sort((left, right) => left.atMs - right.atMs);
  }
}
