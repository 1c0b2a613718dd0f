/** Returns a copy of `record` with `key` set to `value`, or without `key` when `value` is undefined. */
export function replaceEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | undefined,
): Record<string, Value> {
  if (value !== undefined) return { ...record, [key]: value };
  return Object.fromEntries(Object.entries(record).filter(([otherKey]) => otherKey !== key));
}
