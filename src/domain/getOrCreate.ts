/** Returns the cached value for `key`, storing `createValue()` on a miss. */
export function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  if (!cache.has(key)) {
    cache.set(key, createValue());
  }
  return cache.get(key) as Value;
}
