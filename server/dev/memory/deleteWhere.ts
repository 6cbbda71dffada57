export function deleteWhere<Value>(
  map: Map<string, Value>,
  predicate: (value: Value) => boolean,
): void {
  for (const [key, value] of map) {
    if (predicate(value)) {
      map.delete(key);
    }
  }
}
