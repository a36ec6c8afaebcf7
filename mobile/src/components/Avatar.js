import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices.js';
import { makeStyles } from '../styles/theme/index.js';
import { Text } from './Text.js';

function initialsOf(name) {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return [first, others.at(-1)].join('').toUpperCase();
}

/** The initials lie under the photo, so they show while it loads and when it cannot. */
export function Avatar({ name, photoUrl, size = 48 }) {
  const styles = useStyles();
  const { serverUrl } = useServices();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant={size > 56 ? 'h2' : 'bodyStrong'} color="primary" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {photoUrl && <Image source={{ uri: serverUrl + photoUrl }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
}));
