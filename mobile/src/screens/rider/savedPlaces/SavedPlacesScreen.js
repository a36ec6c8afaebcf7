import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { QueryState } from '../../../components/States.js';
import { Text } from '../../../components/Text.js';
import { useSavedPlaces } from '../hooks/useSavedPlaces.js';
import { placeIcon } from '../placeIcons.js';
import { SavedPlaceRow } from './components/SavedPlaceRow.js';

export function SavedPlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, saved, missing } = useSavedPlaces();
  const goalFor = (kind, editing) => ({ choose: 'saved', kind, editing, returnTo: 'SavedPlaces' });
  const add = (kind) => navigation.navigate('Search', { goal: goalFor(kind) });
  const edit = (editing) =>
    navigation.navigate('SavePlace', {
      goal: goalFor(editing.kind, editing),
      place: editing.place,
    });

  return (
    <Screen title={t('rider.saved.title')} onBack={navigation.goBack}>
      {query.data ? (
        <>
          <Text color="textMuted">{t('rider.saved.message')}</Text>
          {saved.length > 0 && (
            <Card flush>
              {saved.map((savedPlace) => (
                <SavedPlaceRow
                  key={savedPlace.id}
                  {...savedPlace}
                  onEdit={() => edit(savedPlace)}
                />
              ))}
            </Card>
          )}
          <Card flush>
            {[...missing, 'other'].map((kind) => (
              <ListRow
                key={kind}
                icon={placeIcon(kind)}
                tone="neutral"
                title={t(`rider.saved.add.${kind}`)}
                chevron
                onPress={() => add(kind)}
              />
            ))}
          </Card>
        </>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
