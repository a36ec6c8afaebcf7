import { useMutation } from '@tanstack/react-query';
import { EMERGENCY_NUMBER } from '@tyari/common/city.js';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { TapShield } from '../../../../components/TapGuard.js';
import { useServiceInfo } from '../../../../hooks/useServiceInfo.js';
import { useDialler } from '../../../../hooks/useDialler.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useStyles } from '../RideScreen.styles.js';
import { RoundAction } from './RoundAction.js';

export function TrackingActions({ ride, cancelButton }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispatchPhone } = useServiceInfo();
  const { dial, problem } = useDialler();
  const { rider, sharing } = useServices();
  const share = useMutation({
    mutationFn: async () =>
      sharing.shareLink({
        message: t('rider.share.message'),
        url: await rider.rides.startSharing(ride.id),
      }),
  });
  const phone = ride.workPhone ?? dispatchPhone;

  function callForHelp() {
    dial(EMERGENCY_NUMBER);
    rider.alarm.raise(ride.id);
  }

  return (
    <>
      <InlineError error={problem ?? share.error} />
      <TapShield>
        <Row gap="none" style={styles.actions}>
          {phone && (
            <RoundAction
              icon="call"
              label={t('rider.ride.call')}
              aria-label={t(ride.workPhone ? 'rider.ride.callDriver' : 'app.callDispatch')}
              onPress={() => dial(phone)}
            />
          )}
          <RoundAction
            icon="share"
            label={t('rider.share.action')}
            loading={share.isPending}
            onPress={() => share.mutate()}
          />
          <RoundAction
            icon="sos"
            tone="danger"
            label={t('rider.ride.emergency')}
            aria-label={t('rider.ride.callEmergency', { number: EMERGENCY_NUMBER })}
            onPress={callForHelp}
          />
          {!ride.startedAt && (
            <RoundAction icon="close" tone="neutral" label={t('app.cancel')} {...cancelButton} />
          )}
        </Row>
      </TapShield>
    </>
  );
}
