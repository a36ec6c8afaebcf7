import { formatPhone } from '@tyari/common/phone.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { InlineError } from '../../../components/Notice.js';
import { useDialler } from '../../../hooks/useDialler.js';
import { useServiceInfo } from '../../../hooks/useServiceInfo.js';

/** Nothing until operations have set the number. */
export function CallDispatchCard() {
  const { t } = useTranslation();
  const { dispatchPhone } = useServiceInfo();
  const { dial, problem } = useDialler();
  if (!dispatchPhone) return null;
  return (
    <>
      <Card flush>
        <ListRow
          icon="support-agent"
          title={t('app.callDispatch')}
          detail={formatPhone(dispatchPhone)}
          chevron
          onPress={() => dial(dispatchPhone)}
        />
      </Card>
      <InlineError error={problem} />
    </>
  );
}
