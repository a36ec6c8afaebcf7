import { View } from 'react-native';
import { makeStyles } from '../styles/theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `label` is what a screen reader says. `floating` is for a button that lies on the map. */
export function IconButton({ icon, label, color = 'text', floating, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[floating && styles.floating, style]}>
      <Touchable aria-label={label} meaning={label} borderless style={styles.button} {...props}>
        <Icon name={icon} color={color} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { borderRadius: radius.round, backgroundColor: colors.surface, ...shadows.floating },
}));
