import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useCarsExpected } from '../../hooks/useCarsExpected.js';

export function NearestCar({ pickup }) {
  const { t } = useTranslation();
  const { minutes } = useFormat();
  const { rider } = useServices();
  const online = useOnline();
  const focused = useIsFocused();
  const { data: seconds, isError } = useQuery({
    ...rider.places.nearestCarQuery(pickup),
    enabled: focused && Boolean(pickup),
    placeholderData: keepPreviousData,
  });
  const carsExpected = useCarsExpected(seconds === null);

  function describe() {
    if (!online) return { words: t('rider.offlineBooking') };
    if (seconds === undefined || isError) return { words: t('rider.home.tagline') };
    if (seconds === null) return { words: carsExpected ?? t('rider.noCarFree') };
    return { words: t('rider.home.nearestCar', { wait: minutes(seconds) }), color: 'successText' };
  }
  const { words, color = 'textMuted' } = describe();

  return (
    <Row gap="sm">
      <Icon name="electric-car" color={color} size={18} />
      <Text variant="small" color={color} shrinks>
        {words}
      </Text>
    </Row>
  );
}
