import type { KeyValueStorage } from '@core/services/types';

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}
