import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CAMERA_MOVE_MS } from '../../platform/camera.js';
import { makeStyles } from '../../styles/theme/index.js';
import { Pin } from './markers.js';

const GRIP = 56;
const LIFT = 10;

/** Stands in the middle of `frame`. `onDrop` gets the pixel of the map where its foot came down. */
export function DraggablePin({ end, frame, onDrop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const lift = useSharedValue(0);

  async function drop(movedX, movedY) {
    selectionAsync();
    try {
      await onDrop({
        x: (size.width + frame.left - frame.right) / 2 + movedX,
        y: (size.height + frame.top - frame.bottom) / 2 + movedY,
      });
    } finally {
      // The camera now brings that spot to the middle, and the pin travels with it.
      x.set(withTiming(0, { duration: CAMERA_MOVE_MS }));
      y.set(withTiming(0, { duration: CAMERA_MOVE_MS }));
    }
  }

  const drag = Gesture.Pan()
    .minDistance(2)
    .onStart(() => lift.set(withSpring(LIFT)))
    .onUpdate(({ translationX, translationY }) => {
      x.set(translationX);
      y.set(translationY);
    })
    .onEnd(() => {
      lift.set(withSpring(0));
      scheduleOnRN(drop, x.get(), y.get());
    });

  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() - GRIP / 2 }],
  }));
  const lifted = useAnimatedStyle(() => ({ transform: [{ translateY: -lift.get() }] }));

  return (
    <View
      style={[
        styles.layer,
        {
          paddingTop: frame.top,
          paddingRight: frame.right,
          paddingBottom: frame.bottom,
          paddingLeft: frame.left,
        },
      ]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={drag}>
        <Animated.View
          accessible
          role="img"
          aria-label={t('app.pin')}
          style={[styles.grip, dragged]}
        >
          <View style={styles.foot} />
          <Animated.View style={lifted}>
            <Pin end={end} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  grip: { width: GRIP, height: GRIP, alignItems: 'center', justifyContent: 'flex-end' },
  foot: {
    position: 'absolute',
    bottom: -2,
    width: 8,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));
