import { useFormat } from '../hooks/useFormat.js';
import { Text } from './Text.js';

/** A sum of money. Under large text it shrinks to fit its line, and is never broken or cut. */
export function Amount({ value, style, ...props }) {
  const { money } = useFormat();
  return (
    <Text numberOfLines={1} adjustsFontSizeToFit style={[{ flexShrink: 0 }, style]} {...props}>
      {money(value)}
    </Text>
  );
}
