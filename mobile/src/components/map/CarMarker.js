import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Animated from 'react-native-reanimated';
import carImage from '../../../assets/car.png';
import { useServices } from '../../hooks/useServices.js';
import { makeStyles } from '../../styles/theme/index.js';
import { Pill } from '../Pill.js';
import { useGlide, useTurn } from './carMotion.js';

/** `car` is `{ lat, lng, heading }`. A `stale` one fades, and says that it is being updated. */
export function CarMarker({ car, stale }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const turn = useTurn(car);
  return (
    <GlidingMarker point={car}>
      <View style={styles.marker}>
        <Animated.View style={turn}>
          <Image
            source={carImage}
            aria-label={t('app.car')}
            style={[styles.car, stale && styles.faded]}
          />
        </Animated.View>
        {stale && <Pill label={t('ride.updating')} tone="warning" style={styles.label} />}
      </View>
    </GlidingMarker>
  );
}

// A component of its own, so that the frames of a glide render nothing but the position.
function GlidingMarker({ point, children }) {
  const { MapMarker } = useServices();
  return <MapMarker point={useGlide(point)}>{children}</MapMarker>;
}

const useStyles = makeStyles(({ shadows }) => ({
  // Phones clip a marker to its box, so this has room for the label.
  marker: { width: 128, height: 100, alignItems: 'center', justifyContent: 'center' },
  car: { width: 48, height: 48 },
  faded: { opacity: 0.55 },
  label: { position: 'absolute', bottom: 0, ...shadows.card },
}));
