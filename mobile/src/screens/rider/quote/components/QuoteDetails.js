import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { SEATS } from '@tyari/common/city.js';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Button } from '../../../../components/Button.js';
import { IconDisc } from '../../../../components/Icon.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { Pill } from '../../../../components/Pill.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';
import { FareLines } from '../../components/FareLines.js';
import { useCarsExpected } from '../../hooks/useCarsExpected.js';
import { useWhen } from '../../hooks/useWhen.js';
import { useStyles } from '../QuoteScreen.styles.js';

const FARE_PARTS = ['hailingFee', 'distanceCharge', 'minimumAdjustment'];

function usePickupTime(quote) {
  const { t } = useTranslation();
  const { minutes } = useFormat();
  const { rider } = useServices();
  const online = useOnline();
  const { when } = useWhen();
  const { data: seconds, isError } = useQuery({
    ...rider.places.quotedPickupQuery(quote),
    enabled: useIsFocused() && !quote.pickupAt,
  });
  const carsExpected = useCarsExpected(seconds === null && !quote.pickupAt);
  if (quote.pickupAt) return { words: when(quote.pickupAt), tone: 'primary' };
  if (!online || isError) return { words: t('rider.quote.pickupUnknown'), tone: 'neutral' };
  if (seconds === null) return { words: carsExpected ?? t('rider.noCarFree'), tone: 'warning' };
  return { words: t('rider.quote.pickupIn', { wait: minutes(seconds) }), tone: 'success' };
}

export function QuoteDetails({ quote, onPickTime }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { km, minutes } = useFormat();
  const roomy = !useShortPhone();
  const pickupTime = usePickupTime(quote);

  return (
    <Stack gap={roomy ? 'md' : 'sm'}>
      <Row>
        <IconDisc name="electric-car" tone={pickupTime.tone} size={roomy ? 48 : 40} />
        <Stack grow>
          <Text role="heading" variant={roomy ? 'h3' : 'bodyStrong'}>
            {pickupTime.words}
          </Text>
          <Text variant="small" color="textMuted">
            {t('rider.quote.trip', {
              distance: km(quote.distanceKm),
              duration: minutes(quote.tripSeconds),
            })}
          </Text>
        </Stack>
        <Button
          label={t(quote.pickupAt ? 'reservations.change' : 'reservations.later')}
          icon={roomy ? 'schedule' : undefined}
          variant="secondary"
          size="small"
          onPress={onPickTime}
        />
      </Row>
      <Row gap="xs" style={styles.facts}>
        {roomy && <Pill tone="neutral" icon="lock" label={t('rider.quote.fixed')} />}
        <Pill tone="neutral" icon="person" label={t('rider.quote.seats', { seats: SEATS })} />
        <Pill tone="neutral" icon="credit-card" label={t('rider.quote.card')} />
      </Row>
      {roomy && <Divider />}
      <FareLines lines={FARE_PARTS.map((code) => ({ code, amount: quote[code] }))} />
    </Stack>
  );
}
