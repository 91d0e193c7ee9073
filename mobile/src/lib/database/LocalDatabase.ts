import type { SqlConnection, SqlValue, Unsubscribe } from '../../adapters/types';
import type { Logger } from '../../utils/logging';
import { SerialQueue } from '../../utils/SerialQueue';
import { MIGRATIONS } from './migrations';

export interface SqlReader {
  selectRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  /** Runs a write. Listeners receive `topic`, normally the table's name, after the commit. */
  writeRows(topic: string, statement: string, parameters?: SqlValue[]): Promise<void>;
}

type ChangeListener = (topics: ReadonlySet<string>) => void;

/** One SQLite connection. Reads and transactions run in turn, so a read never sees uncommitted rows. */
export class LocalDatabase implements SqlReader {
  private readonly queue = new SerialQueue();
  private readonly listeners = new Set<ChangeListener>();
  private readonly failureListeners = new Set<() => void>();

  constructor(
    private readonly connection: SqlConnection,
    private readonly logger: Logger,
  ) {}

  async migrateSchema(): Promise<void> {
    // FULL makes a committed record survive a sudden loss of power.
    await this.connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    const [versionRow] = await this.selectRows<{ user_version: number }>('PRAGMA user_version');
    const pendingMigrations = MIGRATIONS.slice(versionRow?.user_version);
    if (pendingMigrations.length === 0) return;
    await this.runTransaction(() =>
      this.connection.execAsync(`${pendingMigrations.join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`),
    );
  }

  selectRows<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.queue.runTask(() => this.connection.getAllAsync<Row>(statement, parameters));
  }

  /** `task` must use its `transaction` parameter; a call on this object from inside it would never start. */
  async runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTopics = new Set<string>();
    const transaction: Transaction = {
      selectRows: (statement, parameters = []) => this.connection.getAllAsync(statement, parameters),
      writeRows: async (topic, statement, parameters = []) => {
        await this.reportFailure(this.connection.runAsync(statement, parameters));
        changedTopics.add(topic);
      },
    };
    const result = await this.queue.runTask(() => this.commitOrRollBack(() => task(transaction)));
    if (changedTopics.size > 0) this.listeners.forEach((listener) => listener(changedTopics));
    return result;
  }

  subscribeToChanges(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  subscribeToTopics(topics: string[], listener: () => void): Unsubscribe {
    return this.subscribeToChanges((changedTopics) => {
      if (topics.some((topic) => changedTopics.has(topic))) listener();
    });
  }

  /** Calls `listener` when any write fails, usually because the disk is full. */
  subscribeToWriteFailures(listener: () => void): void {
    this.failureListeners.add(listener);
  }

  private async reportFailure(write: Promise<unknown>): Promise<void> {
    try {
      await write;
    } catch (error) {
      this.failureListeners.forEach((listener) => listener());
      throw error;
    }
  }

  private async commitOrRollBack<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.reportFailure(this.connection.execAsync('BEGIN IMMEDIATE'));
    try {
      const result = await task();
      await this.reportFailure(this.connection.execAsync('COMMIT'));
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
      await this.connection
        .execAsync('ROLLBACK')
        .catch((rollbackError: unknown) => this.logger.logError('ROLLBACK failed', rollbackError));
      throw error;
    }
  }
}
