import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { EmptyState, QueryState, RefreshError } from '../../../components/States.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useServices } from '../../../hooks/useServices.js';
import { todayQuery } from '../../../services/driver/queries.js';
import { DriverScreen } from '../components/DriverScreen.js';
import { Figures } from '../components/Figures.js';
import { OutboxNotice } from '../components/OutboxNotice.js';
import { DrivenRideCard } from './components/DrivenRideCard.js';
import { ReplacedCarChargeCard } from './components/ReplacedCarChargeCard.js';

export function TodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  // Subscribing anew at each visit refreshes the list, so that it turns over after midnight.
  const query = useQuery({ ...todayQuery(useServices()), subscribed: useIsFocused() });
  const day = query.data;
  return (
    <DriverScreen inTabs title={t('driver.tabs.today')} subtitle={day && format.date(day.asOf)}>
      <OutboxNotice />
      <RefreshError query={query} />
      {day ? <Day {...day} /> : <QueryState query={query} />}
    </DriverScreen>
  );
}

/** Newest first. A payment's time is the one on the terminal's slip. */
const linesOf = (rides, slips) =>
  [
    ...rides.map((ride) => ({ ride, at: ride.payment?.confirmedAt ?? ride.createdAt })),
    ...slips.map((slip) => ({ slip, at: slip.charge.at })),
  ].sort((one, other) => new Date(other.at) - new Date(one.at));

function Day({ rides, replacedCarCharges = [], summary }) {
  const { t } = useTranslation();
  const lines = linesOf(rides, replacedCarCharges);
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="receipt-long"
        title={t('driver.today.emptyTitle')}
        message={t('driver.today.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card tone="primary">
        <Figures summary={summary} />
      </Card>
      {lines.map(({ ride, slip, at }) =>
        ride ? (
          <DrivenRideCard key={ride.id} ride={ride} at={at} />
        ) : (
          <ReplacedCarChargeCard key={slip.rideId} {...slip} />
        ),
      )}
    </>
  );
}
