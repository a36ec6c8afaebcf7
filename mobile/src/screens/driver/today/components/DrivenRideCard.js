import { useTranslation } from 'react-i18next';
import { Amount } from '../../../../components/Amount.js';
import { Card } from '../../../../components/Card.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { StatusPill } from '../../../../components/Pill.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';

export function DrivenRideCard({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { payment } = ride;
  const free = ride.status === 'cancelled' && !payment;
  const facts = [
    format.km(ride.distanceKm),
    payment?.approvalRef && t('driver.today.reference', { reference: payment.approvalRef }),
    payment && payment.state !== 'taken' && t(`driver.today.charge.${payment.state}`),
  ];

  return (
    <Card>
      <Stack gap="sm">
        <Row spread>
          {/* The time of the payment is the one on the terminal's slip. */}
          <Text variant="bodyStrong">{format.time(payment?.confirmedAt ?? ride.createdAt)}</Text>
          {free ? (
            <Text variant="bodyStrong" color="textMuted">
              {t('driver.today.notCharged')}
            </Text>
          ) : (
            <Amount value={ride.fare} variant="bodyStrong" />
          )}
        </Row>
        {/* The places go when the rider's account is erased. */}
        {ride.pickup && <RouteEnds compact pickup={ride.pickup} dropoff={ride.dropoff} />}
        <Row spread>
          <StatusPill status={ride.status} />
          <Text variant="small" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}
