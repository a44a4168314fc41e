import {
  startActivity,
  stopActivity,
  updateActivity,
  type LiveActivityState,
} from 'expo-live-activity';
import { Platform } from 'react-native';

export type LiveActivityContent = {
  title: string;
  status: string;
  /** The time from which the system counts up. When it is null, elapsedMs is shown instead. */
  timerStartMs: number | null;
  elapsedMs: number;
};

/** No function throws, because a recording must continue without its live activity. */
export type LiveActivity = {
  /** Returns the activity's id, or null when the system shows none. A tap opens url. */
  startActivity: (content: LiveActivityContent, url: string) => string | null;
  updateActivity: (id: string, content: LiveActivityContent) => void;
  endActivity: (id: string) => void;
};

function buildState(content: LiveActivityContent): LiveActivityState {
  const { title, status, timerStartMs, elapsedMs } = content;
  // The library has no field for a paused timer, so our view reads the seconds from currentStep.
  const progressBar =
    timerStartMs === null
      ? { currentStep: Math.floor(elapsedMs / 1000) }
      : { elapsedTimer: { startDate: timerStartMs } };
  return { title, subtitle: status, progressBar };
}

function callActivityKit<Result>(call: () => Result): Result | null {
  // On Android, expo-audio shows the recording's notification.
  if (Platform.OS !== 'ios') return null;
  try {
    return call();
  } catch {
    // The module throws when the user has disabled live activities or dismissed this one.
    return null;
  }
}

export const nativeLiveActivity: LiveActivity = {
  startActivity: (content, url) =>
    callActivityKit(() => startActivity(buildState(content), { deepLinkUrl: url })) ?? null,
  updateActivity: (id, content) => callActivityKit(() => updateActivity(id, buildState(content))),
  // The module dismisses the activity at once, so the final state is never shown.
  endActivity: (id) => callActivityKit(() => stopActivity(id, { title: '' })),
};
