import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { buildLinkAction, isSignedOutLink, parseLink, type LinkState } from './linking';
import type { RootRoutes } from './types';
import { useDevice } from '../hooks/useAppServices';

/** Opens the screen of each link and tapped notification, after Sign-in when it needs an account. */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootRoutes>,
  isSignedIn: boolean,
): void {
  const { links } = useDevice();
  const pendingLink = useRef<LinkState>(undefined);

  useEffect(() => {
    function openLink(link: LinkState | undefined): void {
      if (!link) return;
      const needsAccount = !isSignedOutLink(link);
      if (needsAccount === isSignedIn) {
        const action = buildLinkAction(link, navigation.getCurrentRoute());
        if (action) navigation.dispatch(action);
      } else if (needsAccount) {
        pendingLink.current = link;
      }
    }

    if (isSignedIn) {
      openLink(pendingLink.current);
      pendingLink.current = undefined;
    }
    const abortController = new AbortController();
    links.watchUrls((url) => openLink(parseLink(url)), abortController.signal);
    return () => abortController.abort();
  }, [isSignedIn, links, navigation]);
}
