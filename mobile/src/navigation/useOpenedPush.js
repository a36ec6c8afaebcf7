import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices.js';

/** A tapped push brings up its ride, or else Home, whatever screen the rider had left open. */
export function useOpenedPush() {
  const { notifications, rider } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.onOpened(({ rideId }) => {
        if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
        if (rideId) rider.rides.open(rideId);
      }),
    [notifications, navigation, rider],
  );
}
