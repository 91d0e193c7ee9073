import Sqlite from 'better-sqlite3';
import { beforeEach, expect, it, vi } from 'vitest';
import { connectSqlite } from '../../../../tests/support/phoneStorage';
import { LocalDatabase } from './LocalDatabase';
import { StoredValue } from './storedValues';

const storedNote = new StoredValue('note');
let database;

beforeEach(async () => {
  database = new LocalDatabase(connectSqlite(new Sqlite(':memory:')), { logError: vi.fn() });
  await database.migrateSchema();
});

const writeAndFail = () =>
  database.runTransaction(async (transaction) => {
    await storedNote.write(transaction, 'Fuel');
    throw new Error('disk full');
  });

it('hides the writes of a failing transaction from a concurrent read', async () => {
  const [, read] = await Promise.allSettled([writeAndFail(), storedNote.read(database)]);

  expect(read.value).toBeNull();
});

it('notifies no listener after a rollback', async () => {
  const listener = vi.fn();
  database.subscribeToChanges(listener);

  await expect(writeAndFail()).rejects.toThrow('disk full');

  expect(listener).not.toHaveBeenCalled();
});

it('notifies a listener once for a transaction with two writes', async () => {
  const listener = vi.fn();
  database.subscribeToTopics([storedNote.topic], listener);

  await database.runTransaction(async (transaction) => {
    await storedNote.write(transaction, 'Fuel');
    await storedNote.write(transaction, 'Scale');
  });

  expect(listener).toHaveBeenCalledTimes(1);
});
