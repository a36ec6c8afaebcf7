import { SECOND } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { InlineError, Notice } from '../../../components/Notice.js';
import { useClock } from '../../../hooks/useClock.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { selectWaitingTaps } from '../../../store/driverJobs.js';
import { selectStorageFailed } from '../../../store/driverSlice.js';

// With a good signal a tap is gone before this, and the notice would only flicker.
const SLOW_AFTER_MS = 3 * SECOND;

/** Lists the taps that have not reached the server yet. */
export function OutboxNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const unsaved = useSelector(selectStorageFailed);
  const waiting = useSelector(selectWaitingTaps);
  const shown = useClock((now) =>
    waiting.some(({ tappedAt }) => !online || now - tappedAt > SLOW_AFTER_MS),
  );
  if (!shown) return null;

  function nameOf({ call, body }) {
    if (call === 'payment')
      return t('driver.outbox.payment', { amount: format.money(body.amount) });
    if (call === 'status') return t(`driver.ride.step.${body.status}`);
    return t(
      call === 'not-charged' ? 'driver.payment.notCharged.label' : 'driver.payment.declined',
    );
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-upload"
        title={t('driver.outbox.waiting')}
        message={waiting.map(nameOf).join(' · ')}
      />
      <InlineError error={unsaved && t('driver.outbox.unsaved')} />
    </>
  );
}
