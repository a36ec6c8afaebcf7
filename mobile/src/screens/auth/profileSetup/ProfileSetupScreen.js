import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstNameField } from '../../../components/account/FirstNameField.js';
import { Button } from '../../../components/Button.js';
import { useServices } from '../../../hooks/useServices.js';
import { AuthCard } from '../components/AuthCard.js';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { account } = useServices();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const save = useMutation({ mutationFn: account.rename });
  const name = typed.trim();

  function submit() {
    setTried(true);
    if (name) save.mutate(name);
  }

  return (
    <AuthCard
      title={t('auth.profile.title')}
      message={t('auth.profile.message')}
      below={
        <Button
          label={t('account.signOut.action')}
          variant="text"
          size="small"
          onPress={account.signOut}
        />
      }
    >
      <FirstNameField
        value={typed}
        error={tried && !name ? t('account.firstNameMissing') : save.error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={t('auth.profile.continue')} loading={save.isPending} onPress={submit} />
    </AuthCard>
  );
}
