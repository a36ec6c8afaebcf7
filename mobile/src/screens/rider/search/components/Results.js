import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button.js';
import { Icon } from '../../../../components/Icon.js';
import { ListRow } from '../../../../components/ListRow.js';
import { EmptyState, QueryState, Spinner } from '../../../../components/States.js';
import { placeIcon } from '../../placeIcons.js';
import { usePlaceSearch } from '../hooks/usePlaceSearch.js';
import { useStyles } from '../SearchScreen.styles.js';

export function Results({ text, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const search = usePlaceSearch(text);
  const { data: places, isPlaceholderData: outdated } = search;

  if (!places || search.isPaused || (outdated && places.length === 0))
    return <QueryState query={search} />;

  if (places.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('rider.search.noneTitle')}
        message={t('rider.search.noneMessage')}
      >
        <Button
          label={t('rider.area.show')}
          variant="secondary"
          onPress={() => navigation.navigate('ServiceArea')}
        />
      </EmptyState>
    );
  }

  return (
    <View>
      {places.map((place) => (
        <ListRow
          key={`${place.label}@${place.lat},${place.lng}`}
          icon={placeIcon(place.kind)}
          tone="neutral"
          title={place.label}
          detail={[place.detail, place.needsPin && t('rider.search.needsPin')]
            .filter(Boolean)
            .join(' · ')}
          right={place.needsPin && <Icon name="pin-drop" color="primary" />}
          onPress={() => onChoose(place)}
        />
      ))}
      {outdated && (
        <View style={styles.refreshing}>
          <Spinner />
        </View>
      )}
    </View>
  );
}
