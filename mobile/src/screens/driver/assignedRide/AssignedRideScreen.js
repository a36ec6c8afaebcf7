import { decodeRoute } from '@tyari/common/geo.js';
import { pointsOfTrip } from '@tyari/common/mapLayers.js';
import { isCarComing } from '@tyari/common/rideStates.js';
import { useKeepAwake } from 'expo-keep-awake';
import { useSelector } from 'react-redux';
import { Announcement } from '../../../components/Announcement.js';
import { CarMarker } from '../../../components/map/CarMarker.js';
import { MapScreen } from '../../../components/map/MapScreen.js';
import { useWithApproach } from '../../../components/map/useWithApproach.js';
import { LatestMessages } from '../../../components/messages/LatestMessages.js';
import { selectPosition } from '../../../store/driverSlice.js';
import { CallDispatchButton } from '../components/CallDispatchButton.js';
import { LocationNotice } from '../components/LocationNotice.js';
import { OutboxNotice } from '../components/OutboxNotice.js';
import { NavigateButton } from '../components/NavigateButton.js';
import { SilentAlarmButton } from '../components/SilentAlarm.js';
import { useStyles } from './AssignedRideScreen.styles.js';
import { RideActions } from './components/RideActions.js';
import { RideDetails } from './components/RideDetails.js';
import { RideStage } from './components/RideStage.js';

export function AssignedRideScreen({ job }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const car = useSelector(selectPosition);
  const { ride, status } = job;
  const trip = useWithApproach(ride, isCarComing(status));

  // The route ends on the road, which can be some way from the rider's pins.
  const route = decodeRoute(ride.routeGeometry);
  const stop = route.at(status === 'en_route' ? 0 : -1);
  const beforePickup = status === 'en_route' || status === 'arrived';
  const approach = decodeRoute(trip.approachGeometry ?? '');
  const ahead = beforePickup ? [...approach, route[0], ride.pickup] : pointsOfTrip(trip);

  return (
    <MapScreen
      trip={trip}
      focus={car ? [car, ...ahead] : ahead}
      markers={car && <CarMarker car={car} />}
      top={
        <>
          <CallDispatchButton style={styles.onMap} />
          <SilentAlarmButton floating color="textMuted" style={styles.alarm} />
          {status !== 'assigned' && <NavigateButton to={stop} style={styles.onMap} />}
        </>
      }
      footer={<RideActions key={status} job={job} car={car} stop={stop} />}
    >
      <RideStage job={job} />
      <LocationNotice />
      <LatestMessages ride={ride} reader="driver" />
      <RideDetails job={job} beforePickup={beforePickup} />
      <OutboxNotice />
      {status !== 'assigned' && <Announcement closable />}
    </MapScreen>
  );
}
