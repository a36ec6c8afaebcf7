import { may } from '@tyari/common/access.js';
import { MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { earlier } from '../utils/clock.js';
import { createQueues } from '../utils/queues.js';
import { rideView } from '../views/ride.view.js';
import { shiftOnPhoneView } from '../views/shift.view.js';

// Covers transactions that were still open when the connection broke.
const RESYNC_MARGIN_MS = MINUTE;

/** Turns events from the bus into socket messages, each for those who may see it. */
export function relayToSockets({ bus, hub, db, shifts, background }) {
  async function sendRide(id) {
    const ride = await db.Ride.read(id);
    const stateFor = (role) => ({ type: 'ride.state', ride: rideView(ride, role) });
    hub.sendToUser(ride.riderId, stateFor('rider'));
    hub.sendToUser(ride.driverId, stateFor('driver'));
    hub.sendToOps('dispatch', () => stateFor('ops'));
  }

  function sendLocation({ riderId, driverId, offRoad, position }) {
    const message = { type: 'driver.location', ...position };
    hub.sendToOps('dispatch', () => ({ ...message, driverId, offRoad }));
    if (!position.rideId || offRoad) return;
    hub.sendToUser(riderId, message);
    hub.sendToUser(driverId, message);
  }

  async function sendApproach(rideId) {
    const { riderId, driverId, approachGeometry } = await db.Ride.read(rideId);
    if (!approachGeometry) return;
    const message = { type: 'ride.approach', rideId, driverId, approachGeometry };
    hub.sendToUser(riderId, message);
    hub.sendToUser(driverId, message);
  }

  async function sendShift(driverId) {
    const shift = await shifts.read(driverId);
    const message = { type: 'shift.state', driverId, shift };
    const withoutTakings = { ...message, shift: { ...shift, summary: undefined } };
    hub.sendToOps('dispatch', (user) => (may(user, 'books') ? message : withoutTakings));
    for (const session of await db.Session.findAll({ where: { userId: driverId }, raw: true })) {
      hub.sendToSession(session, { ...message, shift: shiftOnPhoneView(shift, session) });
    }
  }

  const sendServiceChanged = () => hub.sendToAll({ type: 'service.changed' });

  async function resync({ since }) {
    const from = earlier(since, RESYNC_MARGIN_MS);
    await hub.checkAllSessions();
    sendServiceChanged();
    for (const ride of await db.RideEvent.readRidesSince(from)) await relayRide(ride);
    const ended = await db.Shift.findAll({ where: { endedAt: { [Op.gte]: from } } });
    const userIds = [...hub.userIds(), ...ended.map((shift) => shift.driverId)];
    const drivers = await db.Driver.findAll({
      attributes: ['userId'],
      where: { [Op.or]: { onShift: true, userId: userIds } },
    });
    for (const { userId } of drivers) await relayShift({ driverId: userId });
  }

  // Messages about one ride or shift go out in order, so a client ends on the current state.
  const enqueue = createQueues();

  /** If it fails, `dropAudience` has those who missed it reconnect, and so fetch the true state. */
  const relayInOrder = (subject, relay, dropAudience) =>
    background.run('relay', () =>
      enqueue(subject, relay).catch((error) => {
        dropAudience();
        throw error;
      }),
    );

  const relayToWatchers = (subject, userIds, relay) =>
    hub.isWatching(...userIds) && relayInOrder(subject, relay, () => hub.dropWatchers(...userIds));

  function relayRide({ id, riderId, driverId }) {
    return relayToWatchers(id, [riderId, driverId], () => sendRide(id));
  }

  function relayShift({ driverId }) {
    return relayToWatchers(driverId, [driverId], () => sendShift(driverId));
  }

  bus.on('ride', relayRide);
  bus.on('location', sendLocation);
  bus.on('approach', ({ rideId, riderId, driverId }) =>
    relayToWatchers(rideId, [riderId, driverId], () => sendApproach(rideId)),
  );
  bus.on('shift', relayShift);
  bus.on('sessions', ({ userId }) =>
    relayInOrder(
      userId,
      () => hub.checkSessionsOf(userId),
      () => hub.dropUser(userId),
    ),
  );
  bus.on('reservation', ({ riderId }) => {
    const message = { type: 'reservations.changed' };
    hub.sendToUser(riderId, message);
    hub.sendToOps('dispatch', () => message);
  });
  bus.on('service', sendServiceChanged);
  bus.on('alarm', () => hub.sendToOps('dispatch', () => ({ type: 'alarm.changed' })));
  bus.on('resync', (gap) => relayInOrder('resync', () => resync(gap), hub.dropAll));
}
