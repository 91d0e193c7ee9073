import {
  HOUR_MS,
  SECOND_MS,
  SPEED_HISTORY_MS,
  SPEED_TRACE_MARGIN_MS,
  toTimestamp,
  type Fleet,
  type SpeedTrace,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { RetryingTask } from '../../utils/RetryingTask';
import type { LocalDatabase, SqlReader } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import { enqueueRecord } from '../records/queueRows';
import type { CompanyCache } from '../session/CompanyCache';
import type { AppClock } from '../time/AppClock';

/** A phone that a collision destroys loses at most this much. */
const SAVE_INTERVAL_MS = 20 * SECOND_MS;
const TOPIC = 'speed_history';
const MAX_ANSWERED_ID_COUNT = 50;

const storedAnsweredIds = new StoredValue<string[]>('answeredSpeedRequests');

interface SpeedHistoryDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'logger'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
}

interface SpeedChunk {
  vehicleId: string;
  startMs: number;
  samples: [offsetSeconds: number, speedMph: number][];
}

type SpeedRequest = Fleet['speedRequests'][number];

async function readTraceSamples(reader: SqlReader, { vehicleId, at }: SpeedRequest): Promise<SpeedTrace['samples']> {
  const eventMs = Date.parse(at);
  const rows = await reader.selectRows<{ atMs: number; speedMph: number }>(
    `SELECT start_ms + 1000 * (value ->> 0) AS atMs, value ->> 1 AS speedMph FROM speed_history, json_each(samples)
     WHERE vehicle_id = ? AND start_ms > ? AND atMs BETWEEN ? AND ? ORDER BY atMs`,
    [vehicleId, eventMs - HOUR_MS, eventMs - SPEED_TRACE_MARGIN_MS, eventMs + SPEED_TRACE_MARGIN_MS],
  );
  return rows.map(({ atMs, speedMph }) => ({ at: toTimestamp(atMs), speedMph }));
}

/** Keeps the engine's speed of each second on the phone, and uploads the minute around a collision when the server asks. */
export class SpeedHistory {
  private unsavedChunks: SpeedChunk[] = [];
  private readonly handledRequestIds = new Set<string>();

  constructor(private readonly dependencies: SpeedHistoryDependencies) {}

  startRecording(): void {
    const { adapters, dutyTracker } = this.dependencies;
    dutyTracker.subscribeToSpeeds(({ atMs, speedMph }) => this.addSample(atMs, speedMph));
    const task = new RetryingTask(adapters, {
      description: 'saving the speed history',
      operation: () => this.saveAndAnswer(),
      intervalMs: SAVE_INTERVAL_MS,
    });
    adapters.clock.subscribeToTicks(() => task.runIfDue());
  }

  private addSample(atMs: number, speedMph: number): void {
    const vehicleId = this.dependencies.dutyTracker.getState().equipment.vehicle?.id;
    if (!vehicleId) return;
    let chunk = this.unsavedChunks.at(-1);
    if (chunk?.vehicleId !== vehicleId) {
      chunk = { vehicleId, startMs: atMs, samples: [] };
      this.unsavedChunks.push(chunk);
    }
    const offsetSeconds = Math.round((atMs - chunk.startMs) / SECOND_MS);
    if (chunk.samples.at(-1)?.[0] !== offsetSeconds) chunk.samples.push([offsetSeconds, Number(speedMph.toFixed(1))]);
  }

  private async saveAndAnswer(): Promise<void> {
    const { clock, companyCache, dutyTracker } = this.dependencies;
    await this.saveChunks(this.unsavedChunks.splice(0));
    const { operatorId } = dutyTracker.store.getState();
    if (operatorId === null) return;
    for (const request of companyCache.getFleet(operatorId).speedRequests) {
      if (this.handledRequestIds.has(request.id) || clock.now() < Date.parse(request.at) + SPEED_TRACE_MARGIN_MS)
        continue;
      await this.answerRequest(operatorId, request);
      this.handledRequestIds.add(request.id);
    }
  }

  private async saveChunks(chunks: SpeedChunk[]): Promise<void> {
    const { clock, database } = this.dependencies;
    if (chunks.length === 0) return;
    await database.runTransaction(async (transaction) => {
      for (const { vehicleId, startMs, samples } of chunks)
        await transaction.writeRows(TOPIC, 'INSERT INTO speed_history VALUES (?, ?, ?)', [
          startMs,
          vehicleId,
          JSON.stringify(samples),
        ]);
      await transaction.writeRows(TOPIC, 'DELETE FROM speed_history WHERE start_ms < ?', [
        clock.now() - SPEED_HISTORY_MS,
      ]);
    });
  }

  private answerRequest(ownerId: string, request: SpeedRequest): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      const answeredIds = (await storedAnsweredIds.read(transaction)) ?? [];
      const samples = await readTraceSamples(transaction, request);
      if (answeredIds.includes(request.id) || samples.length === 0) return;
      await enqueueRecord(transaction, {
        kind: 'speedTrace',
        ownerId,
        recordId: request.id,
        occurredAt: request.at,
        payload: { eventId: request.id, samples },
      });
      await storedAnsweredIds.write(transaction, [...answeredIds, request.id].slice(-MAX_ANSWERED_ID_COUNT));
    });
  }
}
