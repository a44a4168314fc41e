import { useEffect, useState } from 'react';

import { useSyncState } from './useAccount';
import { findNextMutation } from '../sync/mutations';

// An ordinary edit is sent sooner, so it does not shift the screen with a banner.
const DELAY_THRESHOLD_MS = 3000;

/** Returns whether the queue has had mutations to send for longer than DELAY_THRESHOLD_MS. */
export function useIsQueueDelayed(): boolean {
  const hasMutations = useSyncState((state) => findNextMutation(state.mutations) !== undefined);
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!hasMutations) return;
    const timer = setTimeout(() => setIsDelayed(true), DELAY_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasMutations]);

  return hasMutations && isDelayed;
}
