import type { i18n as I18n } from 'i18next';

import { createLocaleStore, type LocaleStore } from './localeStore';
import { createToastStore, type ToastStore } from './toastStore';
import { createApiClient, type ApiClient } from '../api/client';
import type { Device } from '../device/Device';
import type { KeyValueStorage } from '../device/storage';
import { createI18n } from '../i18n/createI18n';

/** What exists whether or not an account is signed in. */
export type AppEnvironment = {
  apiUrl: string;
  /** The client for routes that need no token. */
  publicApi: ApiClient;
  device: Device;
  /** Storage for settings of the phone rather than of an account. */
  storage: KeyValueStorage;
  i18n: I18n;
  localeStore: LocaleStore;
  toastStore: ToastStore;
  /** Stops every timer and connection of the app. */
  signal: AbortSignal;
};

export function createAppEnvironment(
  apiUrl: string,
  device: Device,
  signal: AbortSignal,
): AppEnvironment {
  const storage = device.storage.openStorage('app');
  const localeStore = createLocaleStore(device.system, storage, signal);
  const i18n = createI18n(localeStore.getState().language);
  localeStore.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return {
    apiUrl,
    publicApi: createApiClient(apiUrl, device.network.fetch),
    device,
    storage,
    i18n,
    localeStore,
    toastStore: createToastStore(signal),
    signal,
  };
}
