import { useFocusEffect } from '@react-navigation/native';
import { UnistylesRuntime } from 'react-native-unistyles';

function applyDarkTheme(): () => void {
  UnistylesRuntime.setAdaptiveThemes(false);
  UnistylesRuntime.setTheme('dark');
  return () => UnistylesRuntime.setAdaptiveThemes(true);
}

/**
 * Switches the app to the dark theme while the calling screen is focused. ScopedTheme would miss
 * every descendant that renders on its own, such as a timer or a sheet.
 */
export function useDarkTheme(): void {
  useFocusEffect(applyDarkTheme);
}
