import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

export type Links = {
  /**
   * Calls onUrl with the link or notification that launched the app, and then with each later
   * one, until signal aborts. Each is reported once, also across calls.
   */
  watchUrls: (onUrl: (url: string) => void, signal: AbortSignal) => void;
};

export const nativeLinks: Links = {
  watchUrls(onUrl, signal) {
    function consumeLink(url: string | null): void {
      Linking.clearInitialURL();
      if (url) onUrl(url);
    }

    function consumeResponse(response: Notifications.NotificationResponse | null): void {
      Notifications.clearLastNotificationResponse();
      const url = response?.notification.request.content.data?.url;
      if (typeof url === 'string') onUrl(url);
    }

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => consumeLink(url)),
      Notifications.addNotificationResponseReceivedListener(consumeResponse),
    ];
    signal.addEventListener('abort', () => {
      subscriptions.forEach((subscription) => subscription.remove());
    });

    // An App Intent opens its link after the launch and before JavaScript listens. getLinkingURL
    // returns that link, while getInitialURL reads only the launch options.
    consumeLink(Linking.getLinkingURL());
    consumeResponse(Notifications.getLastNotificationResponse());
  },
};
