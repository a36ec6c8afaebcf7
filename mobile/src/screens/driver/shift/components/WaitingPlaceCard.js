import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Stack } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { NavigateButton } from '../../components/NavigateButton.js';
import { useAvailability } from '../useAvailability.js';

export function WaitingPlaceCard({ shift }) {
  const { t } = useTranslation();
  if (useAvailability(shift) !== 'ready' || !shift.waitAt) return null;
  return (
    <Card tone="primary">
      <Stack aria-live="polite">
        <Text role="heading" aria-level={2} variant="h3">
          {t('driver.waitAt.title', { place: shift.waitAt.label })}
        </Text>
        <Text variant="small" color="textMuted">
          {t('driver.waitAt.reason')}
        </Text>
      </Stack>
      <NavigateButton to={shift.waitAt} />
    </Card>
  );
}
