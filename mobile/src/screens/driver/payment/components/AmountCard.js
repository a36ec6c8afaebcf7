import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Divider } from 'react-native-paper';
import { Amount } from '../../../../components/Amount.js';
import { Card } from '../../../../components/Card.js';
import { Stack } from '../../../../components/Layout.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';

/** For the rider to read from the back seat: as large as lets "US$ 100,00" fit the screen. */
function largeAmount(screenWidth) {
  const fontSize = Math.min(56, screenWidth / 7.5);
  return { style: { fontSize, lineHeight: fontSize * 1.2 }, allowFontScaling: false };
}

export function AmountCard({ ride, due }) {
  const { t } = useTranslation();
  const roomy = !useShortPhone();
  const { width } = useWindowDimensions();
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
          {...(due && largeAmount(width))}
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
