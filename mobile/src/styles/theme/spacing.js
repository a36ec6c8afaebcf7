export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 8, card: 12, sheet: 20, round: 999 };
export const size = { touch: 44, control: 52, stripe: 4, widestContent: 560 };
