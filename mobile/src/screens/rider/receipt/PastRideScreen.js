import { useQuery } from '@tanstack/react-query';
import { mayTakeStep, newerRide } from '@tyari/common/rideStates.js';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../../components/Layout.js';
import { Screen } from '../../../components/Screen.js';
import { QueryState } from '../../../components/States.js';
import { useServices } from '../../../hooks/useServices.js';
import { RebookButton } from '../components/RebookButton.js';
import { RateButton } from './components/RateButton.js';
import { RideRecord } from './components/RideRecord.js';

const SHARES_ROW = { flexGrow: 1 };

/** A ride from History. Its summary shows at once, offline too; the server adds the route. */
export function PastRideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { rider } = useServices();
  const { rideId } = route.params;
  const query = useQuery(rider.rides.rideQuery(rideId));
  const summary = rider.history.find(rideId);
  const ride = query.data ? newerRide(summary, query.data) : summary;

  return (
    <Screen
      title={t(ride?.receipt ? 'rider.receipt.title' : 'rider.receipt.summaryTitle')}
      onBack={navigation.goBack}
      footer={
        ride && (
          <Row gap="sm" spread>
            <Stack style={SHARES_ROW}>
              <RebookButton ride={ride} />
            </Stack>
            {mayTakeStep('rider', 'rate', ride.status) && !ride.rating && (
              <Stack style={SHARES_ROW}>
                <RateButton ride={ride} />
              </Stack>
            )}
          </Row>
        )
      }
    >
      {ride ? <RideRecord ride={ride} /> : <QueryState query={query} />}
    </Screen>
  );
}
