import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { DeleteAccountRow } from '../../../components/account/DeleteAccountRow.js';
import { EditNameRow } from '../../../components/account/EditNameRow.js';
import { LanguageRow } from '../../../components/account/LanguageRow.js';
import { PrivacyRow } from '../../../components/account/PrivacyLink.js';
import { ProfileCard } from '../../../components/account/ProfileCard.js';
import { SignOutRow } from '../../../components/account/SignOutRow.js';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { CallDispatchCard } from '../components/CallDispatchCard.js';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.title')} onBack={navigation.goBack}>
      <ProfileCard />
      <Card flush>
        <EditNameRow />
        <Divider />
        <ListRow
          icon="smartphone"
          title={t('account.number.title')}
          chevron
          onPress={() => navigation.navigate('ChangeNumber')}
        />
        <Divider />
        <ListRow
          icon="star"
          title={t('rider.saved.title')}
          chevron
          onPress={() => navigation.navigate('SavedPlaces')}
        />
        <Divider />
        <LanguageRow />
        <Divider />
        <PrivacyRow />
      </Card>
      <CallDispatchCard />
      <Card flush>
        <SignOutRow />
        <Divider />
        <DeleteAccountRow />
      </Card>
    </Screen>
  );
}
