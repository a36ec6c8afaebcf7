import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
import { useSecondsUntil } from '../../hooks/useClock.js';

export function ResendButton({ resendAt, ...props }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(resendAt);
  return (
    <Button
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      variant={seconds > 0 ? 'text' : 'secondary'}
      disabled={seconds > 0}
      {...props}
    />
  );
}
