import { useTranslation } from 'react-i18next';
import { useDialler } from '../../../hooks/useDialler.js';
import { useServiceInfo } from '../../../hooks/useServiceInfo.js';
import { LinkButton } from './LinkButton.js';

export function CallDispatchButton({ style }) {
  const { t } = useTranslation();
  const { dispatchPhone } = useServiceInfo();
  const { dial, problem } = useDialler();
  return (
    <LinkButton
      label={t('app.callDispatch')}
      icon="call"
      open={() => dispatchPhone && dial(dispatchPhone)}
      problem={dispatchPhone ? problem : t('driver.noDispatchNumber')}
      style={style}
    />
  );
}
