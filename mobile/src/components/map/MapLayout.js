import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityMap } from './CityMap.js';
import { useStyles } from './MapLayout.styles.js';
import { useFreeSpace } from './useFreeSpace.js';

/** A view that the user has `reached` by hand is not applied again, which would end their gesture. */
function useCamera(view, padding) {
  const [applied, setApplied] = useState({});
  if (padding !== applied.padding || (view !== applied.view && !view?.reached)) {
    setApplied({ view, padding, camera: view && { ...view, padding } });
  }
  return applied.camera;
}

/**
 * A full-bleed map under one card. `view` is a camera without padding: it is framed, and `overlay`
 * is centred, in what the card leaves free. Children scroll in the card, above `footer`. `top` and
 * `control` are buttons on the map; the other props go to CityMap.
 */
export function MapLayout({ view, markers, overlay, top, control, footer, children, ...map }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { padding, cardHeight, measureCard } = useFreeSpace();
  const camera = useCamera(cardHeight ? view : undefined, padding);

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
