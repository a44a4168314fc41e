// An entry point imports this module before any module that calls StyleSheet.create.
import { StyleSheet } from 'react-native-unistyles';

import { darkColors, lightColors } from './colors';
import { radius, sizes, spacing } from './dimensions';
import { fonts, textVariants } from './typography';

const light = { colors: lightColors, spacing, radius, sizes, fonts, textVariants };
const dark = { ...light, colors: darkColors };

export const themes = { light, dark };
export type Theme = typeof light;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
