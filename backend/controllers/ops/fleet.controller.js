import { changeOnly, pageOf } from './replies.js';

/** Handlers that answer with the record as it stands after the change. */
function handlersFor(name, service) {
  async function show(req, res) {
    res.json({ [name]: await service.read(req.input.id) });
  }

  async function create(req, res) {
    const id = await service.create(req.user, req.input);
    res.json({ [name]: await service.read(id) });
  }

  const changeAndShow = (change) => async (req, res) => {
    await change(req.user, req.input);
    await show(req, res);
  };

  return { show, create, changeAndShow };
}

export function createDriverController({ drivers }) {
  const { changeAndShow, ...handlers } = handlersFor('driver', drivers);
  return {
    ...handlers,
    list: pageOf('drivers', drivers.list),
    update: changeAndShow(drivers.update),
    setPhoto: changeAndShow(drivers.setPhoto),
    endShift: changeAndShow(drivers.endShift),
    deactivate: changeAndShow(drivers.deactivate),
    reactivate: changeAndShow(drivers.reactivate),
  };
}

export function createVehicleController({ vehicles }) {
  const { changeAndShow, create } = handlersFor('vehicle', vehicles);
  return {
    create,
    list: pageOf('vehicles', vehicles.list),
    update: changeAndShow(vehicles.update),
    retire: changeAndShow(vehicles.retire),
    restore: changeAndShow(vehicles.restore),
  };
}

export const createAreaController = ({ areas }) => ({
  remove: changeOnly(areas.remove),

  async list(req, res) {
    res.json({ areas: await areas.list() });
  },

  async create(req, res) {
    res.json({ area: await areas.create(req.user, req.input) });
  },

  async update(req, res) {
    res.json({ area: await areas.update(req.user, req.input) });
  },

  readFile(req, res) {
    res.json(areas.readFile(req.input.file));
  },
});
