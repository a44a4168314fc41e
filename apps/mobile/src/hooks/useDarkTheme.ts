import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';

/**
 * Switches the app to the dark theme while the calling screen is focused. ScopedTheme would miss
 * every descendant that renders on its own, such as a timer or a sheet.
 */
export function useDarkTheme(): void {
  const isFocused = useIsFocused();

  // useFocusEffect would run after the first frame was drawn in the light theme.
  useLayoutEffect(() => {
    if (!isFocused) return;
    UnistylesRuntime.setAdaptiveThemes(false);
    UnistylesRuntime.setTheme('dark');
    return () => UnistylesRuntime.setAdaptiveThemes(true);
  }, [isFocused]);
}
