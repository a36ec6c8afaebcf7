import { dayCloseQueries } from './dayClose.queries.js';
import { figureQueries } from './figure.queries.js';
import { fleetQueries } from './fleet.queries.js';
import { liveQueries } from './live.queries.js';
import { officeQueries } from './office.queries.js';
import { createReader } from './reader.js';
import { rideQueries } from './ride.queries.js';

/** Everything that the admin reads. Rows come back in the shape of the reply. */
export function opsQueries({ sequelize }) {
  const reader = createReader(sequelize);
  return {
    ...dayCloseQueries(reader),
    ...figureQueries(reader),
    ...fleetQueries(reader),
    ...liveQueries(reader),
    ...officeQueries(reader),
    ...rideQueries(reader),
  };
}
