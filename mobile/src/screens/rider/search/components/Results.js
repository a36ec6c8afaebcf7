import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button.js';
import { Icon } from '../../../../components/Icon.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Notice } from '../../../../components/Notice.js';
import { EmptyState, QueryState, Spinner } from '../../../../components/States.js';
import { placeIcon } from '../../placeIcons.js';
import { usePlaceSearch } from '../hooks/usePlaceSearch.js';
import { useStyles } from '../SearchScreen.styles.js';

function ResultRow({ place, onChoose }) {
  const { t } = useTranslation();
  const { label, detail, kind, isGuess, isOutside } = place;
  const asksForPin = place.needsPin && !isOutside;
  const notes = [
    isOutside && t('errors.outside_service_area'),
    isGuess && t('rider.search.guess'),
    detail,
    asksForPin && t('rider.search.needsPin'),
  ];
  return (
    <ListRow
      icon={isOutside ? 'wrong-location' : placeIcon(kind)}
      tone={isOutside ? 'warning' : 'neutral'}
      title={label}
      detail={notes.filter(Boolean).join(' · ')}
      right={asksForPin && <Icon name="pin-drop" color="primary" />}
      onPress={() => onChoose(place)}
    />
  );
}

export function Results({ text, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const search = usePlaceSearch(text);
  const { data: { places, problem } = {}, isPlaceholderData: outdated } = search;

  if (!places || search.isPaused || (outdated && places.length === 0))
    return <QueryState query={search} />;

  if (places.length === 0 && !problem) {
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
      {problem && (
        <View style={styles.problem}>
          <Notice tone="warning" message={t(`errors.${problem}`)} />
        </View>
      )}
      {places.map((place) => (
        <ResultRow
          key={`${place.label}@${place.lat},${place.lng}`}
          place={place}
          onChoose={onChoose}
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
