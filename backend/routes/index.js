import { createAccountController } from '../controllers/account.controller.js';
import { createAlarmController } from '../controllers/alarm.controller.js';
import { createAreaController } from '../controllers/area.controller.js';
import { createAuthController } from '../controllers/auth.controller.js';
import { createBookingController } from '../controllers/booking.controller.js';
import { createCallerController } from '../controllers/caller.controller.js';
import { createCompanyController } from '../controllers/company.controller.js';
import { createDayCloseController } from '../controllers/dayClose.controller.js';
import { createDispatchController } from '../controllers/dispatch.controller.js';
import { createDriverController } from '../controllers/driver.controller.js';
import { createFeedbackController } from '../controllers/feedback.controller.js';
import { createMapController } from '../controllers/map.controller.js';
import { createMessageController } from '../controllers/message.controller.js';
import { createPaymentController } from '../controllers/payment.controller.js';
import { createPlaceController } from '../controllers/place.controller.js';
import { createPlaceEditController } from '../controllers/placeEdit.controller.js';
import { createReportController } from '../controllers/report.controller.js';
import { createReservationController } from '../controllers/reservation.controller.js';
import { createRideController } from '../controllers/ride.controller.js';
import { createRiderController } from '../controllers/rider.controller.js';
import { createRideSearchController } from '../controllers/rideSearch.controller.js';
import { createShareController } from '../controllers/share.controller.js';
import { createShiftController } from '../controllers/shift.controller.js';
import { createSiteController } from '../controllers/site.controller.js';
import { createStaffController } from '../controllers/staff.controller.js';
import { createStatusController } from '../controllers/status.controller.js';
import { createTrackController } from '../controllers/track.controller.js';
import { createTimesheetController } from '../controllers/timesheet.controller.js';
import { createVehicleController } from '../controllers/vehicle.controller.js';
import { addAccountRoutes } from './account.routes.js';
import { addAlarmRoutes } from './alarm.routes.js';
import { addAreaRoutes } from './area.routes.js';
import { addAuthRoutes } from './auth.routes.js';
import { addBookingRoutes } from './booking.routes.js';
import { addCallerRoutes } from './caller.routes.js';
import { addCompanyRoutes } from './company.routes.js';
import { addDayCloseRoutes } from './dayClose.routes.js';
import { addDispatchRoutes } from './dispatch.routes.js';
import { addDriverRoutes } from './driver.routes.js';
import { addFeedbackRoutes } from './feedback.routes.js';
import { addMapRoutes } from './map.routes.js';
import { addMessageRoutes } from './message.routes.js';
import { addPageRoutes } from './page.routes.js';
import { addPaymentRoutes } from './payment.routes.js';
import { addPlaceRoutes } from './place.routes.js';
import { addPlaceEditRoutes } from './placeEdit.routes.js';
import { addReportRoutes } from './report.routes.js';
import { addReservationRoutes } from './reservation.routes.js';
import { addRideRoutes } from './ride.routes.js';
import { addRiderRoutes } from './rider.routes.js';
import { addRideSearchRoutes } from './rideSearch.routes.js';
import { addShareRoutes } from './share.routes.js';
import { addShiftRoutes } from './shift.routes.js';
import { addSiteRoutes } from './site.routes.js';
import { addStaffRoutes } from './staff.routes.js';
import { addStatusRoutes } from './status.routes.js';
import { addTrackRoutes } from './track.routes.js';
import { addTimesheetRoutes } from './timesheet.routes.js';
import { addVehicleRoutes } from './vehicle.routes.js';

/** Gives each group of routes its controller, and each controller its services. */
export function addRoutes(app, { allow, services, baseMap, adminDir }) {
  const {
    accounts,
    alarmResponses,
    alarms,
    alerts,
    announcements,
    areas,
    assignments,
    auth,
    bookings,
    callers,
    carReplacements,
    companySettings,
    corrections,
    dayClose,
    deletionByCode,
    deletions,
    driverPhones,
    drivers,
    feedback,
    figures,
    health,
    live,
    months,
    nextShift,
    numberChanges,
    opsLog,
    payments,
    pickupTimes,
    placeEdits,
    places,
    pushes,
    quotes,
    rebookings,
    receipts,
    reservationWatch,
    reservations,
    rideLinks,
    rideMessages,
    rideNotes,
    rideReader,
    rideSearch,
    rideSteps,
    separations,
    riders,
    sessions,
    shares,
    shifts,
    staff,
    timesheets,
    trackAlerts,
    tracks,
    vehicles,
    weeks,
  } = services;

  // Express tries routes in order, so the busiest come first.
  addShiftRoutes(app, allow, createShiftController({ driverPhones, rideReader, shifts }));
  addAccountRoutes(app, allow, createAccountController({ accounts, deletions, pushes }));
  addBookingRoutes(
    app,
    allow,
    createBookingController({ bookings, quotes, rideReader, pickupTimes }),
  );
  addPlaceRoutes(app, allow, createPlaceController({ places }));
  addRideRoutes(
    app,
    allow,
    createRideController({ assignments, carReplacements, rideReader, rideSteps }),
  );
  addPaymentRoutes(
    app,
    allow,
    createPaymentController({ corrections, payments, receipts, rideReader }),
  );
  addFeedbackRoutes(app, allow, createFeedbackController({ feedback, rideNotes, rideReader }));
  addMessageRoutes(
    app,
    allow,
    createMessageController({ announcements, nextShift, rideMessages, rideReader }),
  );
  addReservationRoutes(app, allow, createReservationController({ reservations, reservationWatch }));
  addAlarmRoutes(app, allow, createAlarmController({ alarms, alarmResponses }));
  addShareRoutes(app, allow, createShareController({ shares }));
  addAuthRoutes(app, allow, createAuthController({ auth, sessions }));
  addStatusRoutes(app, allow, createStatusController({ areas, companySettings, health }));
  addReportRoutes(app, allow, createReportController({ alerts, figures, live, months, weeks }));
  addCallerRoutes(app, allow, createCallerController({ bookings, callers, rideReader }));
  addRideSearchRoutes(app, allow, createRideSearchController({ rideSearch }));
  addDispatchRoutes(
    app,
    allow,
    createDispatchController({ carReplacements, rebookings, rideReader, separations }),
  );
  addTrackRoutes(app, allow, createTrackController({ trackAlerts, tracks }));
  addDayCloseRoutes(app, allow, createDayCloseController({ dayClose }));
  addRiderRoutes(app, allow, createRiderController({ numberChanges, riders }));
  addDriverRoutes(app, allow, createDriverController({ drivers }));
  addTimesheetRoutes(app, allow, createTimesheetController({ timesheets }));
  addVehicleRoutes(app, allow, createVehicleController({ vehicles }));
  addAreaRoutes(app, allow, createAreaController({ areas }));
  addPlaceEditRoutes(app, allow, createPlaceEditController({ placeEdits }));
  addStaffRoutes(app, allow, createStaffController({ staff }));
  addCompanyRoutes(
    app,
    allow,
    createCompanyController({ companySettings, opsLog, drivers, vehicles, staff }),
  );
  addMapRoutes(app, allow, createMapController({ baseMap }));
  addSiteRoutes(
    app,
    allow,
    createSiteController({ areas, auth, companySettings, deletionByCode, receipts, rideLinks }),
  );
  addPageRoutes(app, allow, adminDir);
}
