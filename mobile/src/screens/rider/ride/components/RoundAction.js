import { View } from 'react-native';
import { IconDisc } from '../../../../components/Icon.js';
import { Spinner } from '../../../../components/States.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useStyles } from '../RideScreen.styles.js';

export function RoundAction({ icon, tone, label, loading, disabled, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      borderless
      disabled={disabled || loading}
      style={[styles.action, disabled && styles.unavailable]}
      {...props}
    >
      <View style={styles.actionContent}>
        {loading ? <Spinner size={40} /> : <IconDisc name={icon} tone={tone} />}
        <Text variant="caption" centred maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
