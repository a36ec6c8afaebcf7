import { addAreaRoutes } from './area.routes.js';
import { addDriverRoutes } from './driver.routes.js';
import { addOfficeRoutes } from './office.routes.js';
import { addReportRoutes } from './report.routes.js';
import { addRideRoutes } from './ride.routes.js';
import { addVehicleRoutes } from './vehicle.routes.js';

export const OPS_ROUTES = [
  addReportRoutes,
  addRideRoutes,
  addDriverRoutes,
  addVehicleRoutes,
  addAreaRoutes,
  addOfficeRoutes,
];
