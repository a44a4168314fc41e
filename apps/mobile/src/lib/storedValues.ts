import type { KeyValueStorage } from '../device/storage';

/** The phone refused a write, usually because its storage is full. */
export class StorageError extends Error {}

export type StoredValue<Value> = {
  read: () => Value | undefined;
  write: (value: Value) => void;
  remove: () => void;
};

/** Values under one key prefix. Writing one of them does not rewrite the others. */
export type StoredCollection<Value> = {
  read: (key: string) => Value | undefined;
  readAll: () => Value[];
  write: (key: string, value: Value) => void;
  remove: (key: string) => void;
  clear: () => void;
};

/** Runs a write whose failure must not abort the calling operation. */
export function ignoreStorageError(write: () => void): void {
  try {
    write();
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
  }
}

export function createStoredValue<Value>(
  storage: Pick<KeyValueStorage, 'getString' | 'set' | 'remove'>,
  key: string,
): StoredValue<Value> {
  return {
    read() {
      const json = storage.getString(key);
      return json === undefined ? undefined : (JSON.parse(json) as Value);
    },
    write(value) {
      try {
        storage.set(key, JSON.stringify(value));
      } catch (cause) {
        throw new StorageError(`Cannot write key=${key}`, { cause });
      }
    },
    remove: () => storage.remove(key),
  };
}

export function createStoredCollection<Value>(
  storage: KeyValueStorage,
  name: string,
): StoredCollection<Value> {
  const prefix = `${name}/`;
  const getEntry = (key: string) => createStoredValue<Value>(storage, prefix + key);
  const listStorageKeys = () => storage.getAllKeys().filter((key) => key.startsWith(prefix));

  return {
    read: (key) => getEntry(key).read(),
    readAll: () => listStorageKeys().map((key) => JSON.parse(storage.getString(key)!) as Value),
    write: (key, value) => getEntry(key).write(value),
    remove: (key) => getEntry(key).remove(),
    clear: () => listStorageKeys().forEach((key) => storage.remove(key)),
  };
}
