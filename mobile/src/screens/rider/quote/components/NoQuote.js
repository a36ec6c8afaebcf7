import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { InlineError, Notice } from '../../../../components/Notice.js';
import { LoadingState } from '../../../../components/States.js';
import { useSpot } from '../../hooks/useSpot.js';

const NEEDS_OTHER_PLACES = ['too_close', 'no_route'];

/** Why there is no fare to show, yet or at all. */
export function NoQuote({ quoting, ends }) {
  const { t } = useTranslation();
  const { outside: pickupOutside } = useSpot(ends.pickup);
  const { error } = quoting;

  if (quoting.isPaused)
    return <Notice tone="warning" icon="cloud-off" message={t('rider.offlineBooking')} />;
  if (!error) return <LoadingState message={t('rider.quote.loading')} />;
  if (error.code === 'outside_service_area') {
    return (
      <Notice
        tone="danger"
        title={t('errors.outside_service_area')}
        message={t(`rider.quote.outside.${pickupOutside ? 'pickup' : 'dropoff'}`)}
      />
    );
  }
  return (
    <>
      <InlineError error={error} />
      {!NEEDS_OTHER_PLACES.includes(error.code) && (
        <Button label={t('app.tryAgain')} variant="secondary" onPress={() => quoting.refetch()} />
      )}
    </>
  );
}
