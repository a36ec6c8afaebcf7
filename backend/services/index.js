import { createAccountService } from './account.service.js';
import { createAssignmentService } from './assignment.service.js';
import { createAuthService } from './auth.service.js';
import { createBookingService } from './booking.service.js';
import { createDispatchService } from './dispatch.service.js';
import { createErasureService } from './erasure.service.js';
import { createHealthService } from './health.service.js';
import { createRideMover } from './moveRide.js';
import { createOperationService } from './operation.service.js';
import { createOpsServices } from './ops/index.js';
import { createOpsLogService } from './opsLog.service.js';
import { createPaymentService } from './payment.service.js';
import { createPlaceService } from './place.service.js';
import { createPushService } from './push.service.js';
import { createQuoteService } from './quote.service.js';
import { createRideService } from './ride.service.js';
import { createRoadService } from './road.service.js';
import { createSessionService } from './session.service.js';
import { createShareService } from './share.service.js';
import { createShiftService } from './shift.service.js';
import { createSignInCodeService } from './signInCode.service.js';
import { createTrackingService } from './tracking.service.js';
import { createTripService } from './trip.service.js';

// Each service is handed the backend's parts and the services above it, so none can form a circle.
const SERVICES = {
  health: createHealthService,
  opsLog: createOpsLogService,
  operation: createOperationService,
  sessions: createSessionService,
  signInCodes: createSignInCodeService,
  auth: createAuthService,
  places: createPlaceService,
  roads: createRoadService,
  quotes: createQuoteService,
  bookings: createBookingService,
  rides: createRideService,
  shares: createShareService,
  moveRide: createRideMover,
  assignments: createAssignmentService,
  dispatch: createDispatchService,
  trips: createTripService,
  payments: createPaymentService,
  tracking: createTrackingService,
  shifts: createShiftService,
  pushes: createPushService,
  accounts: createAccountService,
  erasure: createErasureService,
  ops: createOpsServices,
};

export function createServices(parts) {
  const services = {};
  for (const [name, create] of Object.entries(SERVICES)) {
    services[name] = create({ ...parts, ...services });
  }
  return services;
}
