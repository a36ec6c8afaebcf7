import { useTranslation } from 'react-i18next';
import { describeError } from '../services/api.js';
import { useOnline } from './useOnline.js';

/** A failed call in the user's words. "No connection" is said only while that is so. */
export function useErrorText(error) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!error || typeof error === 'string') return error;
  return error.code === 'offline' && online ? t('app.connectionDropped') : describeError(error, t);
}
