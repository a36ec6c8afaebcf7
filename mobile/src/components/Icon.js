import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';
import { useTheme } from '../styles/theme/index.js';

export const ICON_FONT = MaterialIcons.font;

/** Takes a `tone`, or else the name of a theme colour. */
export function Icon({ name, size = 24, color = 'textMuted', tone }) {
  const { colors, tones } = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={tones[tone]?.text ?? colors[color]} />
  );
}

/** An icon on a tinted disc. */
export function IconDisc({ name, tone = 'primary', size = 40 }) {
  const { tones, radius } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tones[tone].tint,
      }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
