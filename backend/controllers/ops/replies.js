/** A handler that answers with one page, whose rows go under `name`. */
export const pageOf = (name, read) => async (req, res) => {
  const { rows, ...rest } = await read(req.input);
  res.json({ [name]: rows, ...rest });
};

/** A handler for a change that has nothing to show. */
export const changeOnly = (change) => async (req, res) => {
  await change(req.user, req.input);
  res.sendStatus(204);
};
