import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Icon } from '../../../../components/Icon.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { EndDot } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { selectLocationProblem } from '../../../../store/pickupSlice.js';
import { useStyles } from '../HomeScreen.styles.js';

export function TripFields({ pickupLabel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const problem = useSelector(selectLocationProblem);
  const search = (choose) => () => navigation.navigate('Search', { goal: { choose } });

  return (
    <Stack gap="sm">
      <Touchable borderless style={styles.pickup} onPress={search('pickup')}>
        <Row>
          <Stack style={styles.lead}>
            <EndDot end="pickup" />
          </Stack>
          <Stack grow>
            <Text variant="caption" color="textMuted">
              {t('ride.pickup')}
            </Text>
            <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
              {pickupLabel ?? t(problem ? 'rider.home.enterPickup' : 'rider.home.locating')}
            </Text>
          </Stack>
          <Icon name="edit" size={20} />
        </Row>
      </Touchable>
      <Touchable borderless style={styles.whereTo} onPress={search('dropoff')}>
        <Row>
          <Icon name="search" color="onPrimary" />
          <Stack grow>
            <Text variant="h3" color="onPrimary">
              {t('rider.search.title.dropoff')}
            </Text>
          </Stack>
          <Icon name="arrow-forward" color="onPrimary" size={20} />
        </Row>
      </Touchable>
    </Stack>
  );
}
