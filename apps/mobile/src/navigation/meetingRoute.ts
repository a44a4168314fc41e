import type { Route } from '@react-navigation/native';

/** Returns whether route is the screen of the meeting meetingId. */
export function isMeetingRoute(route: Route<string> | undefined, meetingId: string): boolean {
  const params = route?.params ?? {};
  return route?.name === 'Meeting' && 'id' in params && params.id === meetingId;
}
