import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { Text } from '../../../../components/Text.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useStyles } from '../RideScreen.styles.js';

/** Says that a "Share trip" link is live, and ends it. */
export function SharedLive({ ride }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rider } = useServices();
  const stop = useMutation({ mutationFn: () => rider.rides.stopSharing(ride.id) });
  return (
    <>
      <InlineError error={stop.error} />
      <Row spread gap="none" style={styles.sharing}>
        <Row gap="sm">
          <Icon name="podcasts" tone="success" size={20} />

          <Text variant="small" color="successText">
            {t('rider.share.live')}
          </Text>
        </Row>
        <Button
          label={t('rider.share.stop')}
          variant="text"
          size="small"
          loading={stop.isPending}
          onPress={() => stop.mutate()}
        />
      </Row>
    </>
  );
}
