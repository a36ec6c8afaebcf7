import { changeRide } from './replies.js';

export const createPaymentController = ({ payments, receipts, rideReader }) => ({
  confirm: changeRide(rideReader, payments.confirm),
  reportDeclinedCard: changeRide(rideReader, payments.reportDeclinedCard),
  reportNotCharged: changeRide(rideReader, payments.reportNotCharged),
  settle: changeRide(rideReader, payments.settle),
  markRefunded: changeRide(rideReader, payments.markRefunded),

  async printReceipt(req, res) {
    const { number, pdf } = await receipts.print(req.user, req.input.id);
    res.attachment(`Tyari-${number}.pdf`).send(pdf);
  },
});
