import { MINUTE } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { ListRow } from '../../../../components/ListRow.js';
import { useClock } from '../../../../hooks/useClock.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { NavigateButton } from '../../components/NavigateButton.js';
import { useAvailability } from '../hooks/useAvailability.js';
import { BatteryRow } from './BatteryRow.js';

const HANDOVER_SHOWN_MS = 45 * MINUTE;

/** What bears on the next rides. It lies under the shift's controls, so that it never moves them. */
export function NextRidesCard({ shift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { waitAt, handoverAt } = shift;
  const ready = useAvailability(shift) === 'ready';
  const handoverIsNear = useClock((now) => Date.parse(handoverAt) - now < HANDOVER_SHOWN_MS);
  return (
    <Card flush aria-live="polite">
      {ready && waitAt && (
        <ListRow
          icon="local-parking"
          title={t('driver.waitAt')}
          detail={waitAt.label}
          action={<NavigateButton iconOnly to={waitAt} />}
        />
      )}
      <BatteryRow shift={shift} />
      {ready && handoverIsNear && (
        <ListRow
          icon="swap-horiz"
          title={t('driver.handover.title', { time: format.time(handoverAt) })}
          detail={t('driver.handover.message')}
        />
      )}
    </Card>
  );
}
