import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Stack } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';

export function AmountCard({ ride, due }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card tone={due ? 'primary' : 'neutral'}>
      <Stack accessible gap="xs">
        <Text variant="smallStrong" color="textMuted" centred>
          {t(due ? 'driver.payment.due' : 'driver.payment.fare')}
        </Text>
        <Text variant={due ? 'display' : 'h2'} centred numberOfLines={1} adjustsFontSizeToFit>
          {format.money(ride.fare)}
        </Text>
        {due && (
          <Text variant="small" color="textMuted" centred>
            {t('driver.payment.instruction')}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
