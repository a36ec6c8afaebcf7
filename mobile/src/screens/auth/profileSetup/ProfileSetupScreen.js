import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { useServices } from '../../../hooks/useServices.js';
import { AuthCard } from '../components/AuthCard.js';
import { NameForm } from '../components/NameForm.js';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { account } = useServices();
  const save = useMutation({ mutationFn: account.rename });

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
      <NameForm save={save} />
    </AuthCard>
  );
}
