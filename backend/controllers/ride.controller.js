const commandOf = ({ user, input }) => ({
  rideId: input.id,
  actor: user,
  ageMs: input.ageMs,
  idempotencyKey: input['idempotency-key'],
});

export function createRideController({ assignments, payments, rides, trips }) {
  async function show(req, res) {
    res.json({ ride: await rides.read(req.user, req.input.id) });
  }

  const moveAndShow = (move) => async (req, res) => {
    await move(commandOf(req), req.input);
    await show(req, res);
  };

  return {
    show,
    advance: moveAndShow((command, { status }) => trips.advance(command, status)),
    cancel: moveAndShow((command, { reason }) => trips.cancel(command, reason)),
    rate: moveAndShow(trips.rate),
    pay: moveAndShow(payments.confirm),
    reportDeclinedCard: moveAndShow(payments.reportDeclinedCard),
    settleCharge: moveAndShow(payments.settle),
    markRefunded: moveAndShow(payments.markRefunded),

    async decline(req, res) {
      await assignments.decline(commandOf(req));
      res.sendStatus(204);
    },

    async list(req, res) {
      const json = await rides.historyJson(req.user, req.input.cursor);
      res.type('json').send(json);
    },

    async showCurrent(req, res) {
      res.json({ ride: await rides.current(req.user) });
    },

    async printReceipt(req, res) {
      const { number, pdf } = await rides.printReceipt(req.user, req.input.id);
      res.attachment(`Tyari-${number}.pdf`).send(pdf);
    },
  };
}
