import { literal, Op } from 'sequelize';

const USERS = 'SELECT id FROM users WHERE erased_at IS NOT NULL';
const RIDES = `SELECT id FROM rides WHERE rider_id IN (${USERS})`;
const ALARMS = `SELECT id FROM alarms WHERE user_id IN (${USERS}) OR ride_id IN (${RIDES})`;

const among = (ids) => ({ [Op.in]: literal(`(${ids})`) });

/** Conditions on an id: it is that of a ride, or of an alarm, of someone who has been erased. */
export const OF_ERASED_PEOPLE = { rideId: among(RIDES), alarmId: among(ALARMS) };
