import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useIsOnline } from './useAccount';
import type { MailboxState } from '../state/mailboxStore';

// The mailbox is not in the change feed, so no event reports the end of a sync.
const SYNC_POLL_INTERVAL_MS = 2000;

/** Returns the last known state, without a request. */
export function useCachedMailbox(): MailboxState {
  return useStore(useAccount().mailboxStore);
}

/** Refreshes the state when the screen gains focus or the connection, and during a sync. */
export function useMailbox(): MailboxState {
  const state = useCachedMailbox();
  const isFocused = useIsFocused();
  const isActive = useIsOnline() && isFocused;
  const { mailbox, refreshMailbox } = state;
  const isSyncing = mailbox?.isSyncing;

  useEffect(() => {
    if (isActive) void refreshMailbox();
  }, [isActive, refreshMailbox]);

  useEffect(() => {
    if (!isActive || !isSyncing) return;
    const timer = setInterval(refreshMailbox, SYNC_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isSyncing, refreshMailbox]);

  return state;
}
