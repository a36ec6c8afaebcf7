import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Row } from '../../../../components/Layout.js';
import { statusTone } from '../../../../components/Pill.js';
import { Text } from '../../../../components/Text.js';
import { Stars } from '../../components/Stars.js';
import { describeEnding } from '../../describeEnding.js';
import { ReceiptCard } from './ReceiptCard.js';
import { TripCard } from './TripCard.js';

/** All that is kept of a ride that has ended. */
export function RideRecord({ ride }) {
  const { t } = useTranslation();
  return (
    <>
      {ride.receipt && <ReceiptCard receipt={ride.receipt} />}
      {ride.status !== 'completed' && (
        <Card tone={statusTone(ride.status)}>
          <Text variant="h3">{t(`ride.status.${ride.status}`)}</Text>
          <Text color="textMuted">{describeEnding(ride, t)}</Text>
        </Card>
      )}
      <TripCard ride={ride} />
      {ride.rating && (
        <Card>
          <Row spread>
            <Text variant="bodyStrong">{t('rider.rate.yours')}</Text>
            <Stars stars={ride.rating.stars} />
          </Row>
          {Boolean(ride.rating.feedback) && <Text color="textMuted">{ride.rating.feedback}</Text>}
        </Card>
      )}
    </>
  );
}
