import { useNavigation } from '@react-navigation/native';
import { isOpen } from '@tyari/common/rideStates.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useFollowedRide } from './useFollowedRide.js';

/** Props for a button that opens a fresh quote between the same two places. */
export function useRebook({ pickup, dropoff }, note) {
  const navigation = useNavigation();
  const online = useOnline();
  const riding = isOpen(useFollowedRide()?.status);
  return {
    disabled: !online || riding,
    onPress: () => navigation.navigate('Quote', { pickup, dropoff, note }),
  };
}
