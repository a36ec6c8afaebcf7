import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../../components/Card.js';
import { Stack } from '../../../../components/Layout.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';
import { useStyles } from '../PaymentScreen.styles.js';

export function AmountCard({ ride, due }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const roomy = !useShortPhone();
  return (
    <Card tone={due ? 'primary' : 'neutral'}>
      <Stack accessible gap="xs">
        <Text variant="smallStrong" color="textMuted" centred>
          {t(due ? 'driver.payment.due' : 'driver.payment.fare')}
        </Text>
        <Text
          variant={due ? 'display' : 'h2'}
          centred
          numberOfLines={1}
          adjustsFontSizeToFit
          style={due && roomy && styles.amount}
        >
          {format.money(ride.fare)}
        </Text>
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
