import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { Button } from '../../../../components/Button.js';
import { Text } from '../../../../components/Text.js';
import { useServices } from '../../../../hooks/useServices.js';
import { CodeForm, describeSms } from '../../../../components/smsCode/CodeForm.js';

export function CodeStep({ sent, onSent, onDone }) {
  const { t } = useTranslation();
  const { account } = useServices();
  // The right code for a number that turned out to have an account of its own.
  const [provedCode, setProvedCode] = useState(null);
  const { phone, resendAt } = sent;
  const backToNumber = () => onSent(null);

  const submitCode = (code) =>
    account.changeNumber({ phone, code }).then(onDone, (error) => {
      if (error.code !== 'phone_is_rider') throw error;
      setProvedCode(code);
    });

  return (
    <>
      <Text color="textMuted">{describeSms(sent, t)}</Text>
      <CodeForm
        resendAt={resendAt}
        submitCode={submitCode}
        requestCode={() => account.requestNumberCode(phone)}
        onResent={onSent}
      />
      <Button label={t('account.number.another')} variant="text" onPress={backToNumber} />
      {provedCode && (
        <ActionDialog
          title={t('account.number.replace.title')}
          message={t('account.number.replace.message')}
          confirmLabel={t('account.number.replace.confirm')}
          destructive
          action={() => account.changeNumber({ phone, code: provedCode, replaceAccount: true })}
          onDone={onDone}
          onClose={backToNumber}
        />
      )}
    </>
  );
}
