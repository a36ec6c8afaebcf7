import { useSelector } from 'react-redux';
import { useOnline } from '../../../../hooks/useOnline.js';
import { selectHasOpenRide, selectWaitingTaps } from '../../../../store/driverJobs.js';
import { selectEndingShift, selectLocationSilent } from '../../../../store/driverSlice.js';
import { usePermissions } from '../../hooks/usePermissions.js';

/** `ready` if the server can offer this phone a ride, and otherwise the first reason why not. */
export function useAvailability({ onShift, onOtherPhone, pause, obstacle }) {
  const online = useOnline();
  const { locationMissing } = usePermissions();
  const ending = useSelector(selectEndingShift);
  const locationSilent = useSelector(selectLocationSilent);
  const hasOpenRide = useSelector(selectHasOpenRide);
  const answerUnsent = useSelector(selectWaitingTaps).length > 0;

  if (!onShift) return 'off';
  if (ending) return 'ending';
  if (onOtherPhone) return 'otherPhone';
  if (hasOpenRide || answerUnsent) return 'closingRide';
  if (pause) return pause;
  if (!online || locationMissing || locationSilent) return 'unreachable';
  return obstacle ?? 'ready';
}
