import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';

/** Tells a rider who is not looking at the screen. */
export function useRideAlerts(status) {
  const { t } = useTranslation();
  const { account } = useServices();
  const online = useOnline();

  // The phone asks about notifications at the first booking, when the reason for them is plain.
  // If that call is lost, each later step tries it again.
  useEffect(() => {
    if (online) account.registerForPushes();
  }, [account, online, status]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t(`ride.status.${status}`));
    if (status === 'arrived') notificationAsync(NotificationFeedbackType.Success);
  }, [status, t]);
}
