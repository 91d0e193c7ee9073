import type { Checkpoint } from '@dutyline/core';
import type { RequestSender } from '../../api/sendRequest';
import { getRefusalCode } from '../../utils/errorText';
import type { LocalDatabase, SqlReader, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { TokenStore } from '../session/TokenStore';

export const storedCheckpoint = new StoredValue<Checkpoint>('checkpoint');

/** The server's database lacks requests that it had completed, as after a restore from a backup. */
export class HistoryLostError extends Error {
  constructor(
    readonly serverRequestCount: number,
    cause: unknown,
  ) {
    super(`the server has only the first ${serverRequestCount} requests of this phone`, { cause });
    this.name = 'HistoryLostError';
  }
}

export async function readCheckpoint(reader: SqlReader): Promise<Checkpoint> {
  const checkpoint = await storedCheckpoint.read(reader);
  if (!checkpoint) throw new Error('verifyInstallation must run before readCheckpoint');
  return checkpoint;
}

async function advanceCheckpoint(transaction: Transaction, requestCount: number): Promise<void> {
  const checkpoint = await readCheckpoint(transaction);
  if (requestCount > checkpoint.requestCount)
    await storedCheckpoint.write(transaction, { ...checkpoint, requestCount });
}

/**
 * Returns a sender whose requests run only if the server still has everything that this phone has sent and pulled.
 * Call it before reading what to send, so that the checkpoint is not newer than that data.
 */
export async function createCheckedSender(
  { database, tokens }: { database: LocalDatabase; tokens: TokenStore },
  ownerId: string,
): Promise<RequestSender> {
  const checkpoint = await readCheckpoint(database);
  return async (route, input) => {
    let serverRequestCount = 0;
    const sendRequest = tokens.createSender(ownerId, {
      checkpoint,
      onRequestCount: (requestCount) => {
        serverRequestCount = requestCount;
      },
    });
    try {
      const response = await sendRequest(route, input);
      await database.runTransaction((transaction) => advanceCheckpoint(transaction, serverRequestCount));
      return response;
    } catch (error) {
      throw getRefusalCode(error) === 'history_lost' ? new HistoryLostError(serverRequestCount, error) : error;
    }
  };
}
