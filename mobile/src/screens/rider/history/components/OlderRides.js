import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Stack } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { useOnline } from '../../../../hooks/useOnline.js';

export function OlderRides({ older }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Stack gap="sm">
      <InlineError error={online && older.error} />
      <Button
        label={t('rider.history.older')}
        variant="text"
        disabled={!online}
        loading={older.isPending}
        onPress={older.mutate}
      />
    </Stack>
  );
}
