import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Divider } from 'react-native-paper';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { SearchField } from '../../../components/SearchField.js';
import { useChoosePlace } from '../hooks/useChoosePlace.js';
import { savingTitle } from '../hooks/useSavedPlaces.js';
import { Results } from './components/Results.js';
import { Suggestions } from './components/Suggestions.js';

export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { goal } = route.params;
  const [typed, setTyped] = useState('');
  const choose = useChoosePlace(goal);
  const text = typed.trim();
  const title =
    goal.choose === 'saved' ? savingTitle(goal, t) : t(`rider.search.title.${goal.choose}`);

  return (
    <Screen title={title} onBack={navigation.goBack} scroll={false}>
      <SearchField
        autoFocus
        label={title}
        placeholder={t('rider.search.placeholder')}
        maxLength={MAX_LENGTH.placeSearch}
        value={typed}
        onChangeText={setTyped}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <ListRow
          icon="map"
          title={t('rider.search.chooseOnMap')}
          chevron
          onPress={() => navigation.navigate('MapPick', { goal })}
        />
        <Divider />
        {text ? (
          <Results text={text} onChoose={choose} />
        ) : (
          <Suggestions choosing={goal.choose} onChoose={choose} />
        )}
      </ScrollView>
    </Screen>
  );
}
