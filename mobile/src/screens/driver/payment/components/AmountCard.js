import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Amount } from '../../../../components/Amount.js';
import { Card } from '../../../../components/Card.js';
import { Stack } from '../../../../components/Layout.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';

// Large enough for the rider to read from the back seat. Any larger, and it would not fit a line.
const LARGE_AMOUNT = { style: { fontSize: 56, lineHeight: 64 }, allowFontScaling: false };

export function AmountCard({ ride, due }) {
  const { t } = useTranslation();
  const roomy = !useShortPhone();
  return (
    <Card tone={due ? 'primary' : 'neutral'}>
      <Stack accessible gap="xs">
        <Text variant="smallStrong" color="textMuted" centred>
          {t(due ? 'driver.payment.due' : 'driver.payment.fare')}
        </Text>
        <Amount
          value={ride.fare}
          variant={due ? 'display' : 'h2'}
          centred
          {...(due && LARGE_AMOUNT)}
        />
        {due && (
          <Text variant="small" color="textMuted" centred>
            {t('driver.payment.instruction')}
          </Text>
        )}
      </Stack>
      {roomy && ride.pickup && (
        <>
          <Divider />
          <RouteEnds compact pickup={ride.pickup} dropoff={ride.dropoff} />
        </>
      )}
    </Card>
  );
}
