export const FONT_FILES = {
  'Inter-Regular': require('../../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../../assets/fonts/Inter-Bold.ttf'),
};

// Each weight is its own family: with `fontWeight`, Android falls back to the system's font.
const inter = (weight, fontSize, lineHeight) => ({
  fontFamily: `Inter-${weight}`,
  fontSize,
  lineHeight,
});

export const typography = {
  display: inter('Bold', 40, 48),
  h1: inter('Bold', 28, 36),
  h2: inter('Bold', 24, 32),
  h3: inter('SemiBold', 20, 26),
  body: inter('Regular', 16, 22),
  bodyStrong: inter('SemiBold', 16, 22),
  small: inter('Regular', 14, 20),
  smallStrong: inter('SemiBold', 14, 20),
  caption: inter('Medium', 12, 16),
};
