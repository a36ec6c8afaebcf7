/** Writes the ledger. Whoever calls it holds the ride's lock. */
export function createLedgerService({ db, clock }) {
  /** An entry counts for the ride's driver and car, whose terminal it concerns. */
  async function record(ride, { payment, ...entry }, transaction) {
    if (entry.kind !== 'charge') await payment?.update({ isCorrected: true }, { transaction });
    await db.LedgerEntry.create(
      {
        rideId: ride.id,
        driverId: ride.driverId,
        vehicleId: ride.vehicleId,
        plate: ride.vehicle.plate,
        attempt: payment?.attempt,
        approvalRef: payment?.approvalRef,
        recordedAt: clock.now(),
        ...entry,
      },
      { transaction, returning: false },
    );
  }

  async function recordWithCreditNote(ride, entry, transaction) {
    const { number, issuer } = await db.Receipt.nextCreditNote(transaction);
    await record(ride, { ...entry, creditNote: number, issuer }, transaction);
  }

  const addReference = ({ rideId, attempt, approvalRef }, transaction) =>
    db.LedgerEntry.update({ approvalRef }, { where: { rideId, attempt }, transaction });

  return { record, recordWithCreditNote, addReference };
}
