import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../hooks/useServices.js';

export function useTripSharing(ride) {
  const { t } = useTranslation();
  const { rider, sharing } = useServices();
  const share = useMutation({
    mutationFn: async () =>
      sharing.shareLink({
        message: t('rider.share.message'),
        url: await rider.rides.startSharing(ride.id),
      }),
  });
  const stop = useMutation({ mutationFn: () => rider.rides.stopSharing(ride.id) });
  return { share, stop };
}
