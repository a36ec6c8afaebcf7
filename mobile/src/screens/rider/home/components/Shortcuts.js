import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { isSameSpot } from '@tyari/common/places.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useChoosePlace } from '../../hooks/useChoosePlace.js';
import { useSavedPlaces } from '../../hooks/useSavedPlaces.js';
import { placeIcon } from '../../placeIcons.js';
import { useStyles } from '../HomeScreen.styles.js';

/** Saved places and the last destination, each one tap from its quote. */
export function Shortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { rider } = useServices();
  const { saved, missing } = useSavedPlaces();
  const { data: recent } = useQuery(rider.places.recentQuery);
  const rideTo = useChoosePlace({ choose: 'dropoff' });
  const last = recent?.find((visited) => !saved.some(({ place }) => isSameSpot(place, visited)));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shortcuts}
      contentContainerStyle={styles.shortcutsContent}
    >
      {saved.map(({ id, kind, title, place }) => (
        <Chip key={id} icon={placeIcon(kind)} label={title} onPress={() => rideTo(place)} />
      ))}
      {last && (
        <Chip
          icon="schedule"
          label={last.label}
          detail={last.detail}
          onPress={() => rideTo(last)}
        />
      )}
      {missing.map((kind) => (
        <Chip
          key={kind}
          icon="add"
          label={t(`rider.saved.add.${kind}`)}
          onPress={() =>
            navigation.navigate('Search', { goal: { choose: 'saved', kind, returnTo: 'Home' } })
          }
        />
      ))}
    </ScrollView>
  );
}

function Chip({ icon, label, detail, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      borderless
      style={styles.chip}
      onPress={onPress}
    >
      <Row gap="sm">
        <Icon name={icon} color="primary" size={20} />
        <Text variant="smallStrong" numberOfLines={1} shrinks>
          {label}
          {detail && <Text variant="small" color="textMuted">{` · ${detail}`}</Text>}
        </Text>
      </Row>
    </Touchable>
  );
}
