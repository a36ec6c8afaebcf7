import { boundsAround, pointsOfTrip } from '@tyari/common/mapLayers.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { CityMap } from '../../../components/map/CityMap.js';
import { PIN_HEIGHT } from '../../../components/map/markers.js';
import { makeStyles } from '../../../styles/theme/index.js';
import { spacing } from '../../../styles/theme/spacing.js';

const PADDING = {
  top: PIN_HEIGHT + spacing.sm,
  bottom: spacing.xl,
  left: spacing.xxl,
  right: spacing.xxl,
};

/** A still map of a trip, or of one of its ends, for the top of a card. */
export function MapPreview({ pickup, dropoff, routeGeometry }) {
  const styles = useStyles();
  const trip = useMemo(
    () => ({ pickup, dropoff, routeGeometry }),
    [pickup, dropoff, routeGeometry],
  );
  const camera = useMemo(
    () => ({ bounds: boundsAround(pointsOfTrip(trip).filter(Boolean)), padding: PADDING }),
    [trip],
  );
  return (
    <View style={styles.preview}>
      <CityMap trip={trip} camera={camera} interactive={false} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: { height: 180, backgroundColor: colors.surfaceMuted },
}));
