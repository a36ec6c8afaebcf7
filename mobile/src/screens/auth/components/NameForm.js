import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstNameField } from '../../../components/account/FirstNameField.js';
import { Button } from '../../../components/Button.js';

/** A first name and Continue. `save` is the mutation that takes the name. */
export function NameForm({ save }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const name = typed.trim();

  function submit() {
    setTried(true);
    if (name && !save.isPending) save.mutate(name);
  }

  return (
    <>
      <FirstNameField
        value={typed}
        error={tried && !name ? t('account.firstNameMissing') : save.error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={t('auth.profile.continue')} loading={save.isPending} onPress={submit} />
    </>
  );
}
