import { outcomeOfCharge } from '@tyari/common/ledger.js';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../../components/Amount.js';
import { Card } from '../../../../components/Card.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { StatusPill } from '../../../../components/Pill.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';

/** One line of the driver's day, to hold beside the terminal's slips. With no `amount`, it has none. */
export function SlipCard({ at, amount, approvalRef, charge, distanceKm, status, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const outcome = outcomeOfCharge({ status, charge });
  const facts = [
    distanceKm && format.km(distanceKm),
    approvalRef && t('driver.today.reference', { reference: approvalRef }),
    outcome && t(`driver.today.charge.${outcome}`, { refunded: format.money(charge.refunded) }),
  ];

  return (
    <Card>
      <Stack gap="sm">
        <Row spread>
          <Text variant="bodyStrong">{format.time(at)}</Text>
          {amount ? (
            <Amount value={amount} variant="bodyStrong" />
          ) : (
            <Text variant="bodyStrong" color="textMuted">
              {t('driver.today.notCharged')}
            </Text>
          )}
        </Row>
        {children}
        <Row spread>
          {status && <StatusPill status={status} />}
          <Text variant="small" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}
