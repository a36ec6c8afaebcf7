import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServiceInfo } from '../../../hooks/useServiceInfo.js';
import { formatPhone } from '../../../services/phoneNumbers.js';
import { LinkButton } from './LinkButton.js';

export function CallDispatchButton({ style }) {
  const { t } = useTranslation();
  const { dispatchPhone } = useServiceInfo();

  async function call() {
    if (!dispatchPhone) throw new Error('No number for dispatch');
    await Linking.openURL(`tel:${dispatchPhone}`);
  }

  const failure = dispatchPhone
    ? t('driver.dispatch.dialYourself', { phone: formatPhone(dispatchPhone) })
    : t('driver.dispatch.noNumber');
  return (
    <LinkButton
      label={t('driver.dispatch.call')}
      icon="call"
      open={call}
      failure={failure}
      style={style}
    />
  );
}
