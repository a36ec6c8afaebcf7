import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** The time for which a ride was reserved, until its trip starts. */
export function AgreedTime({ ride: { pickupAt, startedAt, rescuePickup } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!pickupAt || startedAt || rescuePickup) return null;
  return (
    <Row gap="sm">
      <Icon name="schedule" color="primary" size={20} />
      <Text variant="bodyStrong" color="primary" shrinks>
        {t('reservations.agreed', { time: format.time(pickupAt) })}
      </Text>
    </Row>
  );
}
