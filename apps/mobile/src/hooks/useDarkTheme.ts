import { useFocusEffect } from '@react-navigation/native';
import { UnistylesRuntime } from 'react-native-unistyles';

function applyDarkTheme(): () => void {
  UnistylesRuntime.setAdaptiveThemes(false);
  UnistylesRuntime.setTheme('dark');
  // A screen that replaces this one subscribes to theme changes only after this cleanup has run.
  return () => queueMicrotask(() => UnistylesRuntime.setAdaptiveThemes(true));
}

/**
 * Switches the app to the dark theme while the calling screen is focused. ScopedTheme would miss
 * every descendant that renders on its own, such as a timer or a sheet.
 */
export function useDarkTheme(): void {
  useFocusEffect(applyDarkTheme);
}
