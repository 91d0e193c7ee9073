import type { SqlReader, Transaction } from './LocalDatabase';

/** One JSON value in the `stored_values` table. */
export class StoredValue<Value> {
  constructor(
    readonly key: string,
    readonly topic: string = key,
  ) {}

  async read(reader: SqlReader): Promise<Value | null> {
    const [row] = await reader.selectRows<{ value: string }>('SELECT value FROM stored_values WHERE key = ?', [
      this.key,
    ]);
    return row ? JSON.parse(row.value) : null;
  }

  write(transaction: Transaction, value: Value | null): Promise<void> {
    return transaction.writeRows(this.topic, 'INSERT OR REPLACE INTO stored_values VALUES (?, ?)', [
      this.key,
      JSON.stringify(value),
    ]);
  }
}
