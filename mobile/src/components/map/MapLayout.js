import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/theme/spacing.js';
import { CityMap } from './CityMap.js';
import { useStyles } from './MapLayout.styles.js';
import { PIN_HEIGHT } from './markers.js';

// Wide enough that what the camera frames stays clear of the buttons in the corners.
const SIDE_PADDING = 72;

/**
 * A full-bleed map under one card. `view` is a camera without padding: it is framed, and `overlay`
 * is centred, in what the card leaves free. Children scroll in the card, above `footer`. `top` and
 * `control` are buttons on the map; the other props go to CityMap.
 */
export function MapLayout({ view, markers, overlay, top, control, footer, children, ...map }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);

  const padding = useMemo(
    () => ({
      top: insets.top + PIN_HEIGHT + spacing.lg,
      bottom: cardHeight + spacing.xxl,
      left: SIDE_PADDING,
      right: SIDE_PADDING,
    }),
    [insets.top, cardHeight],
  );
  const camera = useMemo(
    () => (view && cardHeight ? { ...view, padding } : undefined),
    [view, cardHeight, padding],
  );

  // A screen that lies under another can measure 0.
  const measureCard = ({ nativeEvent: { layout } }) =>
    layout.height && setCardHeight(Math.round(layout.height));

  return (
    <View style={styles.screen}>
      <CityMap camera={camera} bottomInset={cardHeight} {...map}>
        {markers}
      </CityMap>
      {camera && overlay?.(padding)}
      <View style={[styles.top, { top: insets.top }]}>{top}</View>
      <View style={styles.control}>{control}</View>
      <View style={[styles.card, { paddingBottom: insets.bottom }]} onLayout={measureCard}>
        <ScrollView
          tabIndex={0}
          bounces={false}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.cardContent}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}
