import { Refusal } from '../../utils/refusal.js';
import { fareLines } from './fare.js';

export function createReceiptService({ db, documents }) {
  /** The company's details and both names are copied, so that no later edit reaches the receipt. */
  async function issue(ride, { attempt, issuedAt }, transaction) {
    const { riderName, driverName, ...fare } = await db.Receipt.readContent(ride.id, transaction);
    await db.Receipt.create(
      {
        ...(await db.Receipt.nextReceipt(transaction)),
        rideId: ride.id,
        attempt,
        lines: fareLines(fare),
        total: ride.fare,
        riderName,
        driverName,
        issuedAt,
      },
      { transaction, returning: false },
    );
  }

  /** The caller has checked that `asker`, who waits in a queue of their own, may see the ride. */
  const printer =
    (kind, read) =>
    async ({ asker, rideId, number = null, language }) => {
      const content = await read({ rideId, number });
      if (!content) throw new Refusal('not_found');
      const pdf = await documents.render({ asker, kind, load: () => ({ ...content, language }) });
      return { number: content.number, pdf };
    };

  return {
    issue,
    /** The ride's latest receipt, or the one with `number`. */
    printReceipt: printer('receiptPdf', db.Receipt.readToPrint),
    printCreditNote: printer('creditNotePdf', db.Receipt.readCreditNoteToPrint),
  };
}
