import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 6000;

type Toast = { message: string; action?: { label: string; onPress: () => void } };

type ToastState = {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(signal: AbortSignal): ToastStore {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(hideTimer));

  return createStore((set, get) => ({
    toast: null,
    showToast(toast) {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(get().hideToast, TOAST_DURATION_MS);
      set({ toast });
    },
    hideToast: () => set({ toast: null }),
  }));
}
