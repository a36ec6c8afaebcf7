import { outcomeOfCharge, paymentStands } from '@tyari/common/ledger.js';
import { isOpen } from '@tyari/common/rideStates.js';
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
  const { payment, charge } = ride;
  const free = !isOpen(ride.status) && !paymentStands(payment);
  const outcome = outcomeOfCharge(ride);
  const facts = [
    format.km(ride.distanceKm),
    payment?.approvalRef && t('driver.today.reference', { reference: payment.approvalRef }),
    outcome && t(`driver.today.charge.${outcome}`, { refunded: format.money(charge.refunded) }),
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
            <Amount value={charge?.charged ?? ride.fare} variant="bodyStrong" />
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
