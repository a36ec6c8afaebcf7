import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';

export function RateButton({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('rider.rate.action')}
      icon="star"
      onPress={() => navigation.navigate('Rate', { rideId: ride.id, driver: ride.driver })}
    />
  );
}
