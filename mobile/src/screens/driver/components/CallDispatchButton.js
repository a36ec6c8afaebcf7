import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDialler } from '../../../hooks/useDialler.js';
import { useServiceInfo } from '../../../hooks/useServiceInfo.js';
import { LinkButton } from './LinkButton.js';

// On a narrower phone, the label leaves no room for the silent alarm beside it.
const LABEL_NEEDS_WIDTH = 360;

export function CallDispatchButton(look) {
  const { t } = useTranslation();
  const { dispatchPhone } = useServiceInfo();
  const { dial, problem } = useDialler();
  const { width, fontScale } = useWindowDimensions();
  return (
    <LinkButton
      label={t('app.callDispatch')}
      icon="call"
      iconOnly={width / fontScale < LABEL_NEEDS_WIDTH}
      open={() => dispatchPhone && dial(dispatchPhone)}
      problem={dispatchPhone ? problem : t('driver.noDispatchNumber')}
      {...look}
    />
  );
}
