import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../../hooks/useServices.js';

/** Tells a rider who is not looking at the screen. */
export function useRideAlerts(status) {
  const { t } = useTranslation();
  const { account } = useServices();

  // The phone asks about notifications at the first booking, when the reason for them is plain.
  useEffect(() => {
    account.registerForPushes();
  }, [account]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t(`ride.status.${status}`));
    if (status === 'arrived') notificationAsync(NotificationFeedbackType.Success);
  }, [status, t]);
}
