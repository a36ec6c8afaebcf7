import { isOpen } from '@tyari/common/rideStates.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Icon } from '../../../../components/Icon.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useStyles } from '../ShiftScreen.styles.js';

const LOOKS = {
  saved: { icon: 'save', tone: 'warning' },
  handedOver: { icon: 'support-agent', tone: 'warning' },
  paid: { icon: 'check-circle', tone: 'success' },
  kept: { icon: 'credit-card', tone: 'warning' },
  cancelled: { icon: 'cancel', tone: 'danger' },
};

function outcomeOf({ ride, paid, paymentUnsent, handedOver }) {
  if (paymentUnsent) return 'saved';
  if (handedOver) return 'handedOver';
  if (ride.status === 'completed') return 'paid';
  return paid ? 'kept' : 'cancelled';
}

/** How the last ride ended. */
export function EndedRideCard({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { driver } = useServices();
  const { ride } = job;
  const outcome = outcomeOf(job);
  const { icon, tone } = LOOKS[outcome];
  const title = outcome === 'cancelled' ? `cancelledBy.${ride.cancelledBy}` : outcome;

  return (
    <Card tone={tone} role="status" aria-live="polite">
      <Row gap="sm" style={styles.topAligned}>
        <Icon name={icon} tone={tone} />
        <Stack grow gap="xs">
          <Text variant="bodyStrong">
            {t(`driver.ended.${title}`, { amount: format.money(ride.fare) })}
          </Text>
          <Text variant="small" color="textMuted">
            {t(`driver.ended.${outcome}Message`)}
          </Text>
        </Stack>
        {!job.paymentUnsent && !isOpen(ride.status) && (
          <IconButton
            icon="close"
            label={t('app.close')}
            color="textMuted"
            style={styles.corner}
            onPress={() => driver.trip.dismiss(ride.id)}
          />
        )}
      </Row>
    </Card>
  );
}
