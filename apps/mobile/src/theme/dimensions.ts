export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, sheet: 20, pill: 999 };

export const sizes = { touchTarget: 44, control: 48, addButton: 56, fieldLabel: 92 };
