// An entry point imports this module before any module that calls StyleSheet.create.
import { StyleSheet } from 'react-native-unistyles';

import { darkColors, lightColors } from './colors';
import { radius, sizes, spacing } from './dimensions';
import { fonts, textVariants } from './typography';

const light = { colors: lightColors, spacing, radius, sizes, fonts, textVariants };
const dark = { ...light, colors: darkColors };

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: typeof light;
    dark: typeof dark;
  }
}

StyleSheet.configure({ themes: { light, dark }, settings: { adaptiveThemes: true } });
