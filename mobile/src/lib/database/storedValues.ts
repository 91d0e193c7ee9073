import type { SqlReader, Transaction } from './LocalDatabase';

interface StoredValueOptions<Value, Stored> {
  /** The change topic. By default it is the key. */
  topic?: string;
  /** Converts what any released version has stored. */
  readStored?: (stored: Stored) => Value;
}

/** One JSON value in the `stored_values` table. */
export class StoredValue<Value, Stored = unknown> {
  readonly topic: string;

  constructor(
    readonly key: string,
    private readonly options: StoredValueOptions<Value, Stored> = {},
  ) {
    this.topic = options.topic ?? key;
  }

  async read(reader: SqlReader): Promise<Value | null> {
    const [row] = await reader.selectRows<{ value: string }>('SELECT value FROM stored_values WHERE key = ?', [
      this.key,
    ]);
    const stored = row ? JSON.parse(row.value) : null;
    return stored !== null && this.options.readStored ? this.options.readStored(stored) : stored;
  }

  write(transaction: Transaction, value: Value | null): Promise<void> {
    return transaction.writeRows(this.topic, 'INSERT OR REPLACE INTO stored_values VALUES (?, ?)', [
      this.key,
      JSON.stringify(value),
    ]);
  }
}
