import { RIDE_STATUS } from '../../utils/rideStatuses.js';
import { Pill } from '../common/Pill.jsx';

export function RideStatus({ status }) {
  const { tone, label } = RIDE_STATUS[status];
  return <Pill tone={tone}>{label}</Pill>;
}
