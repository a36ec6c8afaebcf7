import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { ReservationCard } from './ReservationCard.js';

/** Stands above the rides in History, and then gives those a heading too. */
export function ReservationList({ reservations }) {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <Text role="heading" variant="bodyStrong">
        {t('reservations.title')}
      </Text>
      {reservations.map((reservation) => (
        <ReservationCard key={reservation.id} reservation={reservation} />
      ))}
      <Text role="heading" variant="bodyStrong">
        {t('reservations.rides')}
      </Text>
    </Stack>
  );
}
