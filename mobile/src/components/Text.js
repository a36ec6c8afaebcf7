import { Text as NativeText } from 'react-native';
import { useTheme } from '../styles/theme/index.js';

/** `variant` names a style of the theme's typography, and `color` one of its colours. */
export function Text({ variant = 'body', color = 'text', centred, shrinks, style, ...props }) {
  const { typography, colors } = useTheme();
  const font = typography[variant];
  return (
    <NativeText
      // Headings are large already. Doubled, one word would no longer fit a small phone.
      maxFontSizeMultiplier={font.fontSize > typography.body.fontSize ? 1.4 : 2}
      style={[
        font,
        { color: colors[color] },
        centred && { textAlign: 'center' },
        shrinks && { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
