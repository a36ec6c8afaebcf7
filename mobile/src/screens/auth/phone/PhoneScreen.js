import { ERASED_WITHIN_DAYS, MAX_LENGTH } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PrivacyButton } from '../../../components/account/PrivacyLink.js';
import { Button } from '../../../components/Button.js';
import { Field } from '../../../components/Field.js';
import { Stack } from '../../../components/Layout.js';
import { Notice } from '../../../components/Notice.js';
import { selectSession } from '../../../store/sessionSlice.js';
import { AuthCard } from '../components/AuthCard.js';
import { CountryButton } from './components/CountryButton.js';
import { OtherLanguageButton } from './components/OtherLanguageButton.js';
import { usePhoneForm } from './hooks/usePhoneForm.js';

export function PhoneScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { endedBy } = useSelector(selectSession);
  const { country } = route.params;
  const form = usePhoneForm(country, (sent) => navigation.navigate('Code', sent));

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
      <Field
        label={t('auth.phone.label')}
        hint={t('auth.phone.hint')}
        error={form.error}
        left={
          <CountryButton
            country={country}
            onPress={() => navigation.navigate('Country', { country })}
          />
        }
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAX_LENGTH.phone}
        value={form.typed}
        onChangeText={form.type}
        onSubmitEditing={form.submit}
      />
      <Button label={t('auth.phone.send')} loading={form.sending} onPress={form.submit} />
      {form.enterCodeAnyway && (
        <Button
          label={t('auth.phone.haveCode')}
          variant="secondary"
          onPress={form.enterCodeAnyway}
        />
      )}
    </AuthCard>
  );
}
