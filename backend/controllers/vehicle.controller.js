import { pageOf, recordReplies } from './replies.js';

export function createVehicleController({ vehicles }) {
  const { createAndShow, changeAndShow } = recordReplies('vehicle', vehicles.read);

  return {
    list: pageOf('vehicles', vehicles.list),
    create: createAndShow(vehicles.create),
    update: changeAndShow(vehicles.update),
    retire: changeAndShow(vehicles.retire),
    restore: changeAndShow(vehicles.restore),
  };
}
