import { FIRST_SERVICE_AREA } from '../data/firstServiceArea.js';

export const up = (query) =>
  query(`INSERT INTO service_areas (name, polygon) VALUES ('Paramaribo', $1)`, [
    JSON.stringify(FIRST_SERVICE_AREA),
  ]);
