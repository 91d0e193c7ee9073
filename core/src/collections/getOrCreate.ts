export function getOrCreate<Key, Value>(cache: Map<Key, Value>, key: Key, createValue: () => Value): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue();
    cache.set(key, value);
  }
  return value;
}
