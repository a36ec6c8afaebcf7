import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Stack } from '../../../../components/Layout.js';
import { Notice } from '../../../../components/Notice.js';
import { Text } from '../../../../components/Text.js';
import { useUser } from '../../../../hooks/useUser.js';
import { selectLocationProblem } from '../../../../store/pickupSlice.js';
import { NearestCar } from './NearestCar.js';

/** The top of the card: what stands in the way of a pickup, or else how near a car is. */
export function PickupStatus({ pickup, outside }) {
  const { t } = useTranslation();
  const user = useUser();
  const problem = useSelector(selectLocationProblem);

  if (outside) {
    return (
      <Notice
        tone="warning"
        title={t('errors.outside_service_area')}
        message={t('rider.home.outside')}
      />
    );
  }
  if (!pickup && problem) {
    return (
      <Notice
        icon="location-off"
        title={t(`rider.home.${problem}`)}
        message={t('rider.home.typeInstead')}
      />
    );
  }
  return (
    <Stack gap="xs">
      <Text role="heading" variant="h3" numberOfLines={1}>
        {t('rider.home.greeting', { name: user.firstName })}
      </Text>
      <NearestCar pickup={pickup} />
    </Stack>
  );
}
