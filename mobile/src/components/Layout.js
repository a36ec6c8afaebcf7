import { View } from 'react-native';
import { spacing } from '../styles/theme/spacing.js';

/** Children under each other. `gap` names a step of the spacing scale; `grow` fills the parent. */
export function Stack({ gap, grow, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, grow && { flex: 1 }, style]} {...props} />;
}

/** Children side by side. `spread` pushes them apart, and wraps them when they do not fit. */
export function Row({ gap = 'md', spread, style, ...props }) {
  return (
    <Stack
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        spread && { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: spacing.xs },
        style,
      ]}
      {...props}
    />
  );
}
