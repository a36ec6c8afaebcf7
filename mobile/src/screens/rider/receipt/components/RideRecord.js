import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { statusTone } from '../../../../components/Pill.js';
import { Text } from '../../../../components/Text.js';
import { RatingCard } from '../../components/RatingCard.js';
import { describeEnding } from '../../describeEnding.js';
import { ChargeCard } from './ChargeCard.js';
import { CreditNoteCard } from './CreditNoteCard.js';
import { ReceiptCard } from './ReceiptCard.js';
import { TripCard } from './TripCard.js';

/** All that is kept of a ride that has ended. */
export function RideRecord({ ride }) {
  const { t } = useTranslation();
  return (
    <>
      {ride.receipt && <ReceiptCard receipt={ride.receipt} />}
      <ChargeCard ride={ride} />
      {ride.creditNotes?.map((note) => (
        <CreditNoteCard key={note.number} rideId={ride.id} note={note} />
      ))}
      {ride.status !== 'completed' && (
        <Card tone={statusTone(ride.status)}>
          <Text variant="h3">{t(`ride.status.${ride.status}`)}</Text>
          <Text color="textMuted">{describeEnding(ride, t)}</Text>
        </Card>
      )}
      <TripCard ride={ride} />
      {ride.rating && <RatingCard title={t('rider.rate.yours')} rating={ride.rating} />}
    </>
  );
}
