import { useMutation } from '@tanstack/react-query';
import { metresBetween } from '@tyari/common/geo.js';
import { AT_DESTINATION_WITHIN_METRES, AT_PICKUP_WITHIN_METRES } from '@tyari/common/limits.js';
import { nextTripStatus } from '@tyari/common/rideStates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { Button } from '../../../../components/Button.js';
import { Row } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { useSecondsUntil } from '../../../../hooks/useClock.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';
import { StepButton } from '../../components/StepButton.js';
import { useStyles } from '../AssignedRideScreen.styles.js';
import { RideOptionsDialog } from './RideOptionsDialog.js';

// The steps that ask first when the car is far from where they belong.
const STEP_PLACES = {
  arrived: { end: 'pickup', withinMetres: AT_PICKUP_WITHIN_METRES },
  awaiting_payment: { end: 'dropoff', withinMetres: AT_DESTINATION_WITHIN_METRES },
};

/** The button for the ride's next step, beside Decline or More. */
export function RideActions({ job, car, stop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const online = useOnline();
  const { trip } = useServices().driver;
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  const { ride, status } = job;
  const next = nextTripStatus(status);
  const advance = () => trip.advance(ride.id, next);
  const { mutate, isPending, error } = useMutation({ mutationFn: advance });

  const offered = status === 'assigned';
  const needsSignal = offered && !online;
  const expired = useSecondsUntil(ride.deadlineAt) === 0;
  const place = STEP_PLACES[next];
  const metresAway = car ? metresBetween(car, stop) : 0;
  const tooFar = place && metresAway > place.withinMetres;

  // With a connection, the server takes an expired offer away by itself.
  if (needsSignal && expired) {
    return (
      <>
        <InlineError error={t('driver.ride.expired')} />
        <Button
          size="huge"
          label={t('app.close')}
          onPress={() => trip.closeExpiredOffer(ride.id)}
        />
      </>
    );
  }

  return (
    <>
      <InlineError error={needsSignal ? t('driver.ride.needsSignal') : error} />
      <Row gap="sm">
        <Button
          label={t(offered ? 'driver.ride.decline' : 'driver.ride.more')}
          variant={offered ? 'dangerSoft' : 'secondary'}
          size="small"
          style={styles.sideAction}
          disabled={needsSignal}
          onPress={() => setDialog(offered ? 'decline' : 'options')}
        />
        <StepButton
          label={t(`driver.ride.step.${next}`)}
          variant={next === 'in_progress' ? 'success' : 'primary'}
          style={styles.mainAction}
          disabled={needsSignal}
          loading={isPending}
          onPress={() => (tooFar ? setDialog('far') : mutate())}
        />
      </Row>

      {dialog === 'options' && <RideOptionsDialog job={job} onClose={close} />}
      {dialog === 'decline' && (
        <ActionDialog
          destructive
          title={t('driver.ride.declineTitle')}
          message={t('driver.ride.declineMessage')}
          confirmLabel={t('driver.ride.declineConfirm')}
          dismissLabel={t('driver.ride.keep')}
          action={() => trip.decline(ride.id)}
          onClose={close}
        />
      )}
      {dialog === 'far' && (
        <ActionDialog
          title={t(`driver.ride.far.${place.end}.title`)}
          message={t(`driver.ride.far.${place.end}.message`, {
            distance: format.metres(metresAway),
          })}
          confirmLabel={t(`driver.ride.far.${place.end}.confirm`)}
          dismissLabel={t('driver.ride.far.dismiss')}
          action={advance}
          onClose={close}
        />
      )}
    </>
  );
}
