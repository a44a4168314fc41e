import { renderHook } from '@testing-library/react-native';
import { useInsertionEffect } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';

import { useTheme } from '../../src/hooks/useTheme';
import { lightColors } from '../../src/theme/colors';

function setThemeName(themeName: string): void {
  Object.assign(UnistylesRuntime, { themeName });
}

it('follows a theme change between the first render and its commit', () => {
  setThemeName('dark');

  const { result } = renderHook(() => {
    useInsertionEffect(() => setThemeName('light'), []);
    return useTheme();
  });

  expect(result.current.colors).toBe(lightColors);
});
