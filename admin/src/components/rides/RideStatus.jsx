import { PAYMENT_STATE, RIDE_STATUS } from '../../utils/rideStatuses.js';
import { Pill } from '../common/Pill.jsx';

const pillOf = ({ tone, label }) => <Pill tone={tone}>{label}</Pill>;

export const RideStatus = ({ status }) => pillOf(RIDE_STATUS[status]);
export const PaymentState = ({ state }) => pillOf(PAYMENT_STATE[state]);
