import { MINUTE, NO_SHOW_AFTER_MS } from '@tyari/common/limits.js';
import { noShowFrom } from '@tyari/common/reservations.js';
import {
  CAR_PROBLEM_REASON,
  DRIVER_CANCEL_REASONS,
  NO_SHOW_REASON,
} from '@tyari/common/rideStates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../../../components/ActionDialog.js';
import { Choice } from '../../../../components/Choice.js';
import { Stack } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { useSecondsUntil } from '../../../../hooks/useClock.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';

export function CancelReasons({ ride, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { trip } = useServices().driver;
  const noShowWait = useNoShowWait(ride);
  const [chosen, setChosen] = useState(null);

  return (
    <>
      <InlineError error={!online && t('driver.cancel.needsSignal')} />
      <Stack role="radiogroup">
        {DRIVER_CANCEL_REASONS.map((reason) => {
          const wait = reason === NO_SHOW_REASON ? noShowWait : null;
          return (
            <Choice
              key={reason}
              role="radio"
              label={t(`ride.cancelReason.${reason}`)}
              detail={reason === CAR_PROBLEM_REASON ? t('driver.cancel.stopsRides') : wait}
              disabled={Boolean(wait)}
              checked={reason === chosen}
              onPress={() => setChosen(reason)}
            />
          );
        })}
      </Stack>
      <Confirmation
        destructive
        confirmLabel={t(
          chosen === CAR_PROBLEM_REASON ? 'driver.carProblem.confirm' : 'driver.cancel.action',
        )}
        dismissLabel={t('driver.ride.keep')}
        disabled={!chosen || !online}
        action={() => trip.cancel(ride.id, chosen)}
        onClose={onClose}
      />
    </>
  );
}

/** Why it is too early to call it a no-show, or null. */
function useNoShowWait(ride) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = useSecondsUntil(noShowFrom(ride));
  if (ride.status !== 'arrived')
    return t('driver.cancel.opensLater', { minutes: NO_SHOW_AFTER_MS / MINUTE });
  return seconds > 0 ? t('driver.cancel.opensIn', { time: format.countdown(seconds) }) : null;
}
