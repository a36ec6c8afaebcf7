/** Writes the ledger. Whoever calls it holds the ride's lock. */
export function createLedgerService({ db, clock }) {
  const add = (entry, transaction) =>
    db.LedgerEntry.create({ ...entry, recordedAt: clock.now() }, { transaction, returning: false });

  /** An entry counts for the driver and the car whose terminal it concerns. */
  const record = ({ driverId, vehicleId, vehicle }, entry, transaction) =>
    add({ driverId, vehicleId, plate: vehicle.plate, ...entry }, transaction);

  /** A correction has the terminal of the entry `charge` and, unless it has its own, its time. */
  async function correct(charge, entry, transaction) {
    const { id, ...shared } = charge.get();
    const where = { rideId: charge.rideId };
    await db.Payment.update({ isCorrected: true }, { where, transaction });
    await add({ ...shared, ...entry }, transaction);
  }

  async function correctWithCreditNote(charge, entry, transaction) {
    const { number, issuer } = await db.Receipt.nextCreditNote(transaction);
    await correct(charge, { ...entry, creditNote: number, issuer }, transaction);
  }

  const addReference = ({ rideId, attempt, approvalRef }, transaction) =>
    db.LedgerEntry.update({ approvalRef }, { where: { rideId, attempt }, transaction });

  return { record, correct, correctWithCreditNote, addReference };
}
