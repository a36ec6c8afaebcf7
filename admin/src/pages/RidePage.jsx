import { AlarmCard } from '../components/alarms/AlarmCard.jsx';
import { Back } from '../components/common/Back.jsx';
import { Card } from '../components/common/Card.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { Pill } from '../components/common/Pill.jsx';
import { NotesCard } from '../components/notes/NotesCard.jsx';
import { CarChangeNotices } from '../components/rides/CarChangeNotices.jsx';
import { FeedbackCard } from '../components/rides/FeedbackCard.jsx';
import { MoneyTrouble } from '../components/rides/MoneyTrouble.jsx';
import { PaymentCard } from '../components/rides/PaymentCard.jsx';
import { PeopleCard } from '../components/rides/PeopleCard.jsx';
import { RideActions } from '../components/rides/RideActions.jsx';
import { RideStatus } from '../components/rides/RideStatus.jsx';
import { RouteCard } from '../components/rides/RouteCard.jsx';
import { Timeline } from '../components/rides/Timeline.jsx';
import { TrackAlerts } from '../components/tracks/TrackAlerts.jsx';
import { useMay } from '../hooks/useMay.js';
import { useRideData } from '../hooks/useRideData.js';
import { isUnknownId } from '../services/http.js';
import { t } from '../services/i18n.js';
import { formatDateTime, formatKm, formatTime } from '../utils/format.js';
import NotFoundPage from './NotFoundPage.jsx';

export default function RidePage() {
  const query = useRideData();
  const mayAct = useMay('dispatch');
  const ride = query.data?.ride;
  if (isUnknownId(query.error)) return <NotFoundPage />;

  return (
    <Page
      above={<Back />}
      title={
        ride?.dropoff
          ? t('rideDetails.title', { place: ride.dropoff.label })
          : t('rideDetails.untitled')
      }
      badge={
        ride && (
          <>
            <RideStatus status={ride.status} />
            {ride.pickupAt && (
              <Pill>{t('reservations.agreed', { time: formatTime(ride.pickupAt) })}</Pill>
            )}
          </>
        )
      }
      subtitle={
        ride &&
        t('rideDetails.subtitle', {
          moment: formatDateTime(ride.createdAt),
          distance: formatKm(ride.distanceKm),
        })
      }
      actions={ride && mayAct && <RideActions ride={ride} />}
    >
      <Loaded query={query}>
        {({ events, entries, driverPhone, feedback, notes, alarms, replacedCars, keptApart }) => (
          <>
            {alarms?.map((alarm) => (
              <AlarmCard key={alarm.id} alarm={alarm} />
            ))}
            <MoneyTrouble ride={ride} entries={entries} />
            {mayAct && <TrackAlerts rideId={ride.id} />}
            <CarChangeNotices ride={ride} replacedCars={replacedCars} />
            <div className="grid grid-cols-1 items-start gap-4 lg:grid-cols-[1fr_22rem] xl:grid-cols-[1fr_24rem]">
              <div className="grid gap-4 sm:max-lg:grid-cols-2 lg:order-last">
                <PeopleCard
                  ride={ride}
                  driverPhone={driverPhone}
                  replacedCars={replacedCars}
                  keptApart={keptApart}
                />
                <PaymentCard ride={ride} entries={entries} />
              </div>
              <div className="grid gap-4">
                {feedback && <FeedbackCard rating={feedback} />}
                <RouteCard key={ride.id} ride={ride} />
                {notes && <NotesCard path={`/ops/rides/${ride.id}/notes`} notes={notes} />}
                <Card title={t('timeline.title')}>
                  <Timeline events={events} />
                </Card>
              </div>
            </div>
          </>
        )}
      </Loaded>
    </Page>
  );
}
