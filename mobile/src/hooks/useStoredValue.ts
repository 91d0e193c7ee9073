import type { StoredValue } from '../lib/database/storedValues';
import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

/** Returns the value, which is undefined while it is being read, and a function that stores a new one. */
export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): [Value | null | undefined, (value: Value | null) => Promise<void>] {
  const { database } = useServices();
  const { data } = useLocalQuery([storedValue.key], [storedValue.topic], (reader) => storedValue.read(reader));
  return [data, (value) => database.runTransaction((transaction) => storedValue.write(transaction, value))];
}
