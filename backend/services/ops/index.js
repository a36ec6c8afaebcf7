import { createAlertService } from './alert.service.js';
import { createAreaService } from './area.service.js';
import { createDayCloseService } from './dayClose.service.js';
import { createDeletionService } from './deletion.service.js';
import { createDriverService } from './driver.service.js';
import { createFeedbackService } from './feedback.service.js';
import { createFigureService } from './figure.service.js';
import { createLiveService } from './live.service.js';
import { createOfficeService } from './office.service.js';
import { createRideSearchService } from './rideSearch.service.js';
import { createStaffService } from './staff.service.js';
import { createVehicleService } from './vehicle.service.js';

/** The services behind /ops. */
export function createOpsServices(parts) {
  const staff = createStaffService(parts);
  return {
    staff,
    alerts: createAlertService(parts),
    areas: createAreaService(parts),
    dayClose: createDayCloseService(parts),
    deletions: createDeletionService(parts),
    drivers: createDriverService({ ...parts, staff }),
    feedback: createFeedbackService(parts),
    figures: createFigureService(parts),
    live: createLiveService(parts),
    office: createOfficeService(parts),
    rideSearch: createRideSearchService(parts),
    vehicles: createVehicleService(parts),
  };
}
