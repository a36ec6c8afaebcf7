import { downloadLanguageOf } from '../utils/translate.js';
import { changeRide } from './replies.js';

export function createPaymentController({ corrections, payments, receipts, rideReader }) {
  const sendPdf = (print) => async (req, res) => {
    const ride = await rideReader.read(req.user, req.input.id);
    const { number, pdf } = await print({
      asker: req.user.id,
      rideId: ride.id,
      number: req.input.number,
      language: downloadLanguageOf(req, req.user),
    });
    res.attachment(`Tyari-${number}.pdf`).send(pdf);
  };

  return {
    confirm: changeRide(rideReader, payments.confirm),
    reportDeclinedCard: changeRide(rideReader, payments.reportDeclinedCard),
    reportNotCharged: changeRide(rideReader, payments.reportNotCharged),
    settle: changeRide(rideReader, payments.settle),
    refund: changeRide(rideReader, corrections.refund),
    reverse: changeRide(rideReader, corrections.reverse),
    noteSlipAmount: changeRide(rideReader, corrections.noteSlipAmount),
    waive: changeRide(rideReader, corrections.waive),
    printReceipt: sendPdf(receipts.printReceipt),
    printCreditNote: sendPdf(receipts.printCreditNote),
  };
}
