import { useCallback, useEffect, useState } from 'react';

import { useIsOnline, useSession } from './useAccount';
import { downloadBody, readCachedBody } from '../sync/mailBodies';

type MailBody = { body: string | undefined; hasFailed: boolean; loadBody: () => Promise<void> };

/** Returns the cached body, or downloads it when there is a connection. itemId must not change. */
export function useMailBody(itemId: string): MailBody {
  const session = useSession();
  const isOnline = useIsOnline();
  const [body, setBody] = useState(() => readCachedBody(session, itemId));
  const [hasFailed, setHasFailed] = useState(false);
  const loadBody = useCallback(
    () => downloadBody(session, itemId).then(setBody, () => setHasFailed(true)),
    [session, itemId],
  );
  const shouldLoad = isOnline && body === undefined;

  useEffect(() => {
    if (shouldLoad) void loadBody();
  }, [shouldLoad, loadBody]);

  return { body, hasFailed, loadBody };
}
