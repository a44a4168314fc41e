export const lightColors = {
  background: '#FFFFFF',
  card: '#F6F6FC',
  chip: '#ECECF7',
  border: '#DFDFEC',
  header: '#37349B',
  headerButton: '#524FA9',
  primary: '#37349B',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#DCDBF7',
  accent: '#37349B',
  text: '#12152B',
  textSecondary: '#585C75',
  danger: '#C22525',
  success: '#15733A',
  warning: '#9A4B08',
  recording: '#C22525',
  backdrop: 'rgba(6, 8, 20, 0.6)',
};

export const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#0F1226',
  card: '#191D33',
  chip: '#242944',
  border: '#2B3050',
  header: '#0F1226',
  headerButton: '#2B3050',
  primary: '#5551D6',
  accent: '#B3B0FF',
  text: '#F5F6FF',
  textSecondary: '#A9ADC6',
  danger: '#FF8F8F',
  success: '#74E0A2',
  warning: '#F8C455',
};

export type ColorName = keyof typeof lightColors;
