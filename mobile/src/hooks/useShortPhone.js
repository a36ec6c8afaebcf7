import { useWindowDimensions } from 'react-native';

const SHORT_PHONE_HEIGHT = 700;

/** Whether there is little room, because the phone is small or its text is large. */
export function useShortPhone() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_PHONE_HEIGHT;
}
