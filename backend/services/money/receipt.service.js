import { Refusal } from '../../utils/refusal.js';
import { receiptPdf } from '../../views/receiptPdf.view.js';
import { fareLines } from './fare.js';

export function createReceiptService({ db, companySettings, rideReader }) {
  async function issue(ride, issuedAt, transaction) {
    const lines = fareLines(await db.Quote.findByPk(ride.quoteId, { transaction }));
    const number = await db.Receipt.takeNumber(transaction);
    await db.Receipt.create(
      { rideId: ride.id, number, lines, total: ride.fare, issuedAt },
      { transaction },
    );
  }

  async function print(user, rideId) {
    const ride = await rideReader.read(user, rideId);
    if (!ride.receipt) throw new Refusal('not_found');
    const [rider, company] = await Promise.all([
      db.User.findByPk(ride.riderId),
      companySettings.current(),
    ]);
    const pdf = await receiptPdf({ ride, riderName: rider.firstName, company }, user.language);
    return { number: ride.receipt.number, pdf };
  }

  return { issue, print };
}
