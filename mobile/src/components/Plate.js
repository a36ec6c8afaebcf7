import { View } from 'react-native';
import { makeStyles } from '../styles/theme/index.js';
import { Text } from './Text.js';

export function Plate({ plate }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Text variant="bodyStrong">{plate}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
