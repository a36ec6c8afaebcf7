import { DRIVER_SEARCH_MS, MINUTE, SECOND } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { AgreedTime } from '../../../../components/AgreedTime.js';
import { Spinner } from '../../../../components/States.js';
import { TimeBar } from '../../../../components/TimeBar.js';
import { useSecondsUntil } from '../../../../hooks/useClock.js';
import { Headline } from './Headline.js';
import { TripSummary } from './TripSummary.js';

function messageFor({ awaitsFinishingCar, reassigned, rescuePickup, pickupAt }) {
  if (rescuePickup) return 'rider.ride.rescue.searching';
  if (pickupAt) return 'reservations.searching';
  if (awaitsFinishingCar) return reassigned ? 'rider.ride.awaitingAgain' : 'rider.ride.awaiting';
  return reassigned ? 'rider.ride.searchingAgain' : 'rider.ride.searching';
}

export function Searching({ ride }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline
        status={ride.status}
        message={t(messageFor(ride), {
          minutes: DRIVER_SEARCH_MS / MINUTE,
        })}
        right={<Spinner size="large" />}
      />
      <AgreedTime ride={ride} />
      <TimeSpent ride={ride} />
      <TripSummary pickup={ride.pickup} dropoff={ride.dropoff} fare={ride.fare} />
    </>
  );
}

function TimeSpent({ ride: { deadlineAt, statusAt } }) {
  const searchMs = Date.parse(deadlineAt) - Date.parse(statusAt);
  return <TimeBar share={1 - (useSecondsUntil(deadlineAt) * SECOND) / searchMs} />;
}
