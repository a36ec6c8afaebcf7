import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../styles/theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primaryTint', ink: 'primary' },
  success: { fill: 'successText', ink: 'surface' },
  danger: { fill: 'dangerText', ink: 'surface' },
  dangerSoft: { fill: 'dangerTint', ink: 'dangerText' },
  text: { ink: 'primary' },
};

const LABEL_VARIANTS = { small: 'smallStrong', regular: 'bodyStrong', huge: 'h3' };

/** A long label wraps, where Paper's button would cut it off. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  loading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const look = VARIANTS[variant];
  const fill = disabled && look.fill ? 'surfaceMuted' : look.fill;
  const ink = disabled ? 'textMuted' : look.ink;
  return (
    <Touchable
      meaning={label}
      borderless
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[size], { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {icon && !loading && <Icon name={icon} color={ink} size={size === 'huge' ? 28 : 20} />}
        <Text variant={LABEL_VARIANTS[size]} color={ink} centred shrinks>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size, spacing }) => ({
  button: {
    borderRadius: radius.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  small: { minHeight: size.touch },
  regular: { minHeight: size.control },
  huge: { minHeight: 72 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
