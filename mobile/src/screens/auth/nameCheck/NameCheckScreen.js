import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { Button } from '../../../components/Button.js';
import { useServices } from '../../../hooks/useServices.js';
import { AuthCard } from '../components/AuthCard.js';
import { NameForm } from '../components/NameForm.js';

/** A long unused number may have a new holder, so its account opens only with its first name. */
export function NameCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { phone, code } = route.params;
  const [isStartingAfresh, setIsStartingAfresh] = useState(false);
  const answer = useMutation({
    mutationFn: (firstName) => account.signIn(phone, code, { firstName }),
  });

  return (
    <AuthCard
      title={t('auth.nameCheck.title')}
      message={t('auth.nameCheck.message')}
      below={
        <Button
          label={t('auth.nameCheck.startOver')}
          icon="arrow-back"
          variant="text"
          size="small"
          onPress={navigation.goBack}
        />
      }
    >
      <NameForm save={answer} />
      <Button
        label={t('auth.nameCheck.isNew')}
        variant="secondary"
        onPress={() => setIsStartingAfresh(true)}
      />
      {isStartingAfresh && (
        <ActionDialog
          title={t('auth.nameCheck.afresh.title')}
          message={t('auth.nameCheck.afresh.message')}
          confirmLabel={t('auth.nameCheck.afresh.confirm')}
          action={() => account.signIn(phone, code, { isNew: true })}
          onClose={() => setIsStartingAfresh(false)}
        />
      )}
    </AuthCard>
  );
}
