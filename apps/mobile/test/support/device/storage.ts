import type { DeviceStorage, KeyValueStorage } from '../../../src/device/storage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

export function createTestStorage(): DeviceStorage {
  const storages: Record<string, KeyValueStorage> = {};
  return {
    secrets: createMemoryStorage(),
    openStorage: (id) => (storages[id] ??= createMemoryStorage()),
  };
}
