import { EMERGENCY_NUMBER } from '@tyari/common/city.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Icon } from '../../../../components/Icon.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { TapShield } from '../../../../components/TapGuard.js';
import { Text } from '../../../../components/Text.js';
import { useServiceInfo } from '../../../../hooks/useServiceInfo.js';
import { useDialler } from '../../../../hooks/useDialler.js';
import { useTripSharing } from '../hooks/useTripSharing.js';
import { useStyles } from '../RideScreen.styles.js';
import { RoundAction } from './RoundAction.js';

export function TrackingActions({ ride, cancelButton }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispatchPhone } = useServiceInfo();
  const { dial, problem } = useDialler();
  const { share, stop } = useTripSharing(ride);
  const phone = ride.workPhone ?? dispatchPhone;

  return (
    <>
      <InlineError error={problem ?? share.error ?? stop.error} />
      {ride.shared && (
        <Row gap="sm" style={styles.sharing}>
          <Icon name="podcasts" tone="success" size={20} />
          <Stack grow>
            <Text variant="small" color="successText">
              {t('rider.share.live')}
            </Text>
          </Stack>
          <Button
            label={t('rider.share.stop')}
            variant="text"
            size="small"
            loading={stop.isPending}
            onPress={() => stop.mutate()}
          />
        </Row>
      )}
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
            onPress={() => dial(EMERGENCY_NUMBER)}
          />
          {!ride.startedAt && (
            <RoundAction icon="close" tone="neutral" label={t('app.cancel')} {...cancelButton} />
          )}
        </Row>
      </TapShield>
    </>
  );
}
