/**
 * A trip can be cancelled with the card already in the terminal, and only its driver knows. Until
 * they have said so they are paused, or the next offer would expire behind the question.
 */
export function createChargeQuestionService({ db, bus }) {
  // A pause that the driver chose is left as it is.
  async function switchPause(driverId, { from, to }, transaction) {
    const where = { userId: driverId, onShift: true, pause: from };
    const [changed] = await db.Driver.update({ pause: to }, { where, transaction });
    if (changed) await bus.publish('shift', { driverId }, transaction);
  }

  /** If none of the driver's phones would ask, nobody could answer, so the driver stays free. */
  async function open(ride, transaction) {
    const where = { userId: ride.driverId, asksIfCharged: true };
    if (ride.chargeQuestion || !(await db.Session.count({ where, transaction }))) return;
    await ride.update({ chargeQuestion: 'open' }, { transaction });
    await switchPause(ride.driverId, { from: null, to: 'unanswered' }, transaction);
  }

  async function close(ride, transaction) {
    const wasOpen = ride.chargeQuestion === 'open';
    await ride.update({ chargeQuestion: 'closed' }, { transaction });
    if (wasOpen) await switchPause(ride.driverId, { from: 'unanswered', to: null }, transaction);
  }

  return { open, close };
}
