import { useQuery } from '@tanstack/react-query';
import { placeLine } from '@tyari/common/places.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../../components/ListRow.js';
import { EmptyState } from '../../../../components/States.js';
import { Text } from '../../../../components/Text.js';
import { useServices } from '../../../../hooks/useServices.js';
import { selectRiderPosition } from '../../../../store/pickupSlice.js';
import { useSavedPlaces } from '../../hooks/useSavedPlaces.js';
import { placeIcon } from '../../placeIcons.js';
import { useStyles } from '../SearchScreen.styles.js';

/** What the search offers before anything is typed. */
export function Suggestions({ choosing, onChoose }) {
  const { t } = useTranslation();
  const { rider } = useServices();
  const position = useSelector(selectRiderPosition);
  const { data: recent = [] } = useQuery(rider.places.recentQuery);
  const { saved: allSaved } = useSavedPlaces();
  const saved = choosing === 'saved' ? [] : allSaved;

  return (
    <>
      {choosing !== 'dropoff' && position && (
        <ListRow
          icon="my-location"
          title={t('rider.home.useMyLocation')}
          onPress={() => onChoose(position)}
        />
      )}
      {saved.length > 0 && <Heading>{t('rider.saved.title')}</Heading>}
      {saved.map(({ id, kind, title, place }) => (
        <ListRow
          key={id}
          icon={placeIcon(kind)}
          title={title}
          detail={placeLine(place)}
          onPress={() => onChoose(place)}
        />
      ))}
      {recent.length > 0 && <Heading>{t('rider.search.recent')}</Heading>}
      {recent.map((place, index) => (
        <ListRow
          key={index}
          icon="schedule"
          tone="neutral"
          title={place.label}
          detail={place.detail}
          onPress={() => onChoose(place)}
        />
      ))}
      {saved.length + recent.length === 0 && (
        <EmptyState
          icon="travel-explore"
          tone="neutral"
          title={t('rider.search.startTitle')}
          message={t('rider.search.startMessage')}
        />
      )}
    </>
  );
}

function Heading({ children }) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="smallStrong"
      color="textMuted"
      style={styles.heading}
    >
      {children}
    </Text>
  );
}
