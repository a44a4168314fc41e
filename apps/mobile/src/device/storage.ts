import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
  clearAll: () => void;
};

export type DeviceStorage = {
  /** Opens the encrypted storage with this id, creating it when needed. */
  openStorage: (id: string) => KeyValueStorage;
  /** The keychain, for small secrets. */
  secrets: Pick<KeyValueStorage, 'getString' | 'set' | 'remove'>;
};

const ENCRYPTION_KEY_NAME = 'storageEncryptionKey';
// 24 bytes are 32 Base64 characters, the longest key that MMKV accepts.
const ENCRYPTION_KEY_BYTE_COUNT = 24;

// The default, WHEN_UNLOCKED, fails while a recording or an upload runs on a locked phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const secrets: DeviceStorage['secrets'] = {
  getString: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS) ?? undefined,
  set: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => void SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function createEncryptionKey(): string {
  const key = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT)));
  secrets.set(ENCRYPTION_KEY_NAME, key);
  return key;
}

export const nativeStorage: DeviceStorage = {
  secrets,
  openStorage: (id) =>
    createMMKV({
      id,
      encryptionKey: secrets.getString(ENCRYPTION_KEY_NAME) ?? createEncryptionKey(),
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    }),
};
