import { HOME_COUNTRY } from '@tyari/common/city.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { Stack } from '../../../components/Layout.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useServices } from '../../../hooks/useServices.js';
import { PhoneForm } from '../../../components/smsCode/PhoneForm.js';
import { usePhoneForm } from '../../../components/smsCode/usePhoneForm.js';
import { CodeStep } from './components/CodeStep.js';

export function ChangeNumberScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const [sent, setSent] = useState(null);
  const form = usePhoneForm(HOME_COUNTRY, account.requestNumberCode, setSent);

  return (
    <Screen title={t('account.number.title')} onBack={navigation.goBack}>
      <Card>
        <Stack gap="lg">
          {sent ? (
            <CodeStep sent={sent} onSent={setSent} onDone={() => navigation.popTo('Account')} />
          ) : (
            <>
              <Text color="textMuted">{t('account.number.message')}</Text>
              <PhoneForm
                autoFocus
                form={form}
                label={t('account.number.label')}
                hint={t('account.number.hint')}
              />
            </>
          )}
        </Stack>
      </Card>
    </Screen>
  );
}
