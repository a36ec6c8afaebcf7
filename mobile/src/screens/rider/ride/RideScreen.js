import { isDriven, isOpen, mayTakeStep } from '@tyari/common/rideStates.js';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { Button } from '../../../components/Button.js';
import { LatestMessages } from '../../../components/messages/LatestMessages.js';
import { InlineError } from '../../../components/Notice.js';
import { useFollowedRide } from '../hooks/useFollowedRide.js';
import { AlarmState } from './components/AlarmState.js';
import { CarsExpected } from './components/CarsExpected.js';
import { Outcome, OutcomeActions } from './components/Outcome.js';
import { RideMap } from './components/RideMap.js';
import { Searching } from './components/Searching.js';
import { SharedLive } from './components/SharedLive.js';
import { TellDriver } from './components/TellDriver.js';
import { Tracking } from './components/Tracking.js';
import { TrackingActions } from './components/TrackingActions.js';
import { useCancel } from './hooks/useCancel.js';
import { useRideAlerts } from './hooks/useRideAlerts.js';

/** Searching, Tracking and a ride that came to nothing: one map, with the card for the ride's state. */
export function RideScreen() {
  const ride = useFollowedRide();
  return ride && <FollowedRide ride={ride} />;
}

function FollowedRide({ ride }) {
  const { t } = useTranslation();
  const cancel = useCancel(ride);
  useRideAlerts(ride.status);

  if (!isOpen(ride.status)) {
    return (
      <RideMap ride={ride} footer={<OutcomeActions ride={ride} />}>
        <Outcome ride={ride} />
        <CarsExpected ride={ride} />
      </RideMap>
    );
  }

  const driven = isDriven(ride.status);
  return (
    <RideMap
      ride={ride}
      footer={
        <>
          {cancel.asking && (
            <ActionDialog
              destructive
              title={t('rider.cancel.title')}
              message={t(driven ? 'rider.cancel.driven' : 'rider.cancel.searching')}
              confirmLabel={t('rider.cancel.confirm')}
              dismissLabel={t('rider.cancel.keep')}
              action={cancel.confirm}
              onClose={cancel.stopAsking}
            />
          )}
          <InlineError error={cancel.refusal} />
          <AlarmState ride={ride} />
          {ride.shared && <SharedLive ride={ride} />}
          {driven || ride.rescuePickup ? (
            <TrackingActions ride={ride} cancelButton={cancel.button} />
          ) : (
            <Button label={t('app.cancel')} variant="dangerSoft" {...cancel.button} />
          )}
        </>
      }
    >
      {driven ? <Tracking ride={ride} /> : <Searching ride={ride} />}
      <LatestMessages ride={ride} reader="rider" />
      {mayTakeStep('rider', 'edit_note', ride.status) && <TellDriver ride={ride} />}
    </RideMap>
  );
}
