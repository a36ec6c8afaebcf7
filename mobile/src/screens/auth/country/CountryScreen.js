import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { SearchField } from '../../../components/SearchField.js';
import { EmptyState } from '../../../components/States.js';
import { Text } from '../../../components/Text.js';
import { findCountries } from '../../../services/phoneNumbers.js';

export function CountryScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const [text, setText] = useState('');
  const wanted = useDeferredValue(text);
  const countries = useMemo(() => findCountries(wanted, i18n.language), [wanted, i18n.language]);

  return (
    <Screen title={t('auth.country.title')} onBack={navigation.goBack} scroll={false}>
      <SearchField
        label={t('auth.country.search')}
        placeholder={t('auth.country.search')}
        value={text}
        onChangeText={setText}
      />
      <FlatList
        data={countries}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={() => <Divider />}
        ListEmptyComponent={
          <EmptyState
            icon="public-off"
            tone="neutral"
            title={t('auth.country.noneTitle')}
            message={t('auth.country.noneMessage')}
          />
        }
        renderItem={({ item: { code, name, callingCode } }) => (
          <ListRow
            title={name}
            right={
              <>
                {code === route.params.country && <Icon name="check" color="primary" />}
                <Text color="textMuted">+{callingCode}</Text>
              </>
            }
            onPress={() => navigation.popTo('Phone', { country: code })}
          />
        )}
      />
    </Screen>
  );
}
