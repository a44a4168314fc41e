import { useSyncExternalStore } from 'react';
import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';

import { themes, type Theme } from '../theme/unistyles';

const subscribeToChanges = (onChange: () => void) => StyleSheet.addChangeListener(onChange);
const getTheme = () => themes[UnistylesRuntime.themeName ?? 'light'];

/**
 * Returns the theme for props that are not styles. useUnistyles keeps the old theme when it changes
 * between a component's first render and its commit, as it does when the Recorder closes.
 */
export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToChanges, getTheme);
}
