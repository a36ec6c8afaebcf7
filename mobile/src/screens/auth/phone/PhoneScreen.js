import { ERASED_WITHIN_DAYS } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PrivacyButton } from '../../../components/account/PrivacyLink.js';
import { Stack } from '../../../components/Layout.js';
import { Notice } from '../../../components/Notice.js';
import { useServices } from '../../../hooks/useServices.js';
import { selectSession } from '../../../store/sessionSlice.js';
import { AuthCard } from '../components/AuthCard.js';
import { CountryButton } from './components/CountryButton.js';
import { OtherLanguageButton } from './components/OtherLanguageButton.js';
import { PhoneForm } from '../../../components/smsCode/PhoneForm.js';
import { usePhoneForm } from '../../../components/smsCode/usePhoneForm.js';

export function PhoneScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { endedBy } = useSelector(selectSession);
  const { country } = route.params;
  const form = usePhoneForm(country, account.requestCode, (sent) =>
    navigation.navigate('Code', sent),
  );

  return (
    <AuthCard
      title={t('auth.phone.title')}
      message={t('auth.phone.message')}
      below={
        <Stack>
          <OtherLanguageButton />
          <PrivacyButton />
        </Stack>
      }
    >
      {endedBy === 'expiry' && <Notice message={t('errors.signed_out')} />}
      {endedBy === 'deletion' && (
        <Notice tone="success" message={t('auth.phone.deleted', { days: ERASED_WITHIN_DAYS })} />
      )}
      <PhoneForm
        form={form}
        label={t('auth.phone.label')}
        hint={t('auth.phone.hint')}
        left={
          <CountryButton
            country={country}
            onPress={() => navigation.navigate('Country', { country })}
          />
        }
      />
    </AuthCard>
  );
}
