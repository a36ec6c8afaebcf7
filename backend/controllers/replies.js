/** A handler that answers with one page, whose rows go under `name`. */
export const pageOf = (name, read) => async (req, res) => {
  const { rows, ...rest } = await read(req.input);
  res.json({ [name]: rows, ...rest });
};

/** A range of days, as it stands in a file's name. */
export const nameOfDays = ({ from, to }) => (from === to ? from : `${from}-to-${to}`);

/** A handler for a change that has nothing to show. */
export const changeOnly = (change) => async (req, res) => {
  await change(req.user, req.input);
  res.sendStatus(204);
};

/** Handlers that answer with a record as it stands after the call, under `name`. */
export function recordReplies(name, read) {
  async function show(req, res) {
    res.json({ [name]: await read(req.input?.id) });
  }

  const createAndShow = (create) => async (req, res) => {
    res.json({ [name]: await read(await create(req.user, req.input)) });
  };

  const changeAndShow = (change) => async (req, res) => {
    await change(req.user, req.input);
    await show(req, res);
  };

  return { show, createAndShow, changeAndShow };
}

const positionOf = ({ lat, lng, accuracy }) =>
  [lat, lng].every(Number.isFinite) ? { lat, lng, accuracy } : undefined;

/** The command, as services/rides/moveRide.js describes it, that a request stands for. */
export const commandOf = ({ user, input }) => ({
  rideId: input.id,
  actor: user,
  ageMs: input.ageMs,
  position: positionOf(input),
  idempotencyKey: input['idempotency-key'],
});

/** A handler that runs `change(command, input)`, and answers with the ride as it then stands. */
export const changeRide = (rideReader, change) => async (req, res) => {
  await change(commandOf(req), req.input);
  res.json({ ride: await rideReader.read(req.user, req.input.id) });
};
