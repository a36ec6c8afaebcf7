import { createAccountService } from './accounts/account.service.js';
import { createAuthService } from './accounts/auth.service.js';
import { createCodeLimitService } from './accounts/codeLimit.service.js';
import { createDeletionService } from './accounts/deletion.service.js';
import { createDeletionByCodeService } from './accounts/deletionByCode.service.js';
import { createDormancyService } from './accounts/dormancy.service.js';
import { createErasureService } from './accounts/erasure.service.js';
import { createKnownDeviceService } from './accounts/knownDevice.service.js';
import { createNumberChangeService } from './accounts/numberChange.service.js';
import { createRiderService } from './accounts/rider.service.js';
import { createSessionService } from './accounts/session.service.js';
import { createSignInCodeService } from './accounts/signInCode.service.js';
import { createStaffService } from './accounts/staff.service.js';
import { createTextErasureService } from './accounts/textErasure.service.js';
import { createBookingService } from './booking/booking.service.js';
import { createCallerService } from './booking/caller.service.js';
import { createPlaceService } from './booking/place.service.js';
import { createQuoteService } from './booking/quote.service.js';
import { createRebookingService } from './booking/rebooking.service.js';
import { createAnnouncementService } from './company/announcement.service.js';
import { createAreaService } from './company/area.service.js';
import { createCompanySettingsService } from './company/companySettings.service.js';
import { createOpsLogService } from './company/opsLog.service.js';
import { createPlaceEditService } from './company/placeEdit.service.js';
import { createAssignmentService } from './dispatch/assignment.service.js';
import { createCarChoiceService } from './dispatch/carChoice.service.js';
import { createCarReplacementService } from './dispatch/carReplacement.service.js';
import { createDispatchService } from './dispatch/dispatch.service.js';
import { createPickupTimeService } from './dispatch/pickupTime.service.js';
import { createPlanningLease } from './dispatch/planningLease.js';
import { createRoadService } from './dispatch/road.service.js';
import { createRoadPlanner } from './dispatch/roadPlanner.js';
import { createSeparationService } from './dispatch/separation.service.js';
import { createDemandService } from './waiting/demand.service.js';
import { createDriveTimeService } from './driveTimes/driveTime.service.js';
import { createCarUseService } from './fleet/carUse.service.js';
import { createCarWarningService } from './fleet/carWarning.service.js';
import { createDeactivationService } from './fleet/deactivation.service.js';
import { createDriverService } from './fleet/driver.service.js';
import { createDriverPhoneService } from './fleet/driverPhone.service.js';
import { createNextShiftService } from './fleet/nextShift.service.js';
import { createShiftService } from './fleet/shift.service.js';
import { createTimeClockService } from './fleet/timeClock.service.js';
import { createTimesheetService } from './fleet/timesheet.service.js';
import { createTrackingService } from './fleet/tracking.service.js';
import { createVehicleService } from './fleet/vehicle.service.js';
import { createChargeQuestionService } from './money/chargeQuestion.service.js';
import { createCorrectionService } from './money/correction.service.js';
import { createDayCloseService } from './money/dayClose.service.js';
import { createLedgerService } from './money/ledger.service.js';
import { createPaymentService } from './money/payment.service.js';
import { createReceiptService } from './money/receipt.service.js';
import { createNotifier } from './notify/notifier.service.js';
import { createPushService } from './notify/push.service.js';
import { createRideLinkService } from './notify/rideLink.service.js';
import { createRideNotificationService } from './notify/rideNotification.service.js';
import { createSmsService } from './notify/sms.service.js';
import { createAlertService } from './reports/alert.service.js';
import { createFigureService } from './reports/figure.service.js';
import { createHealthService } from './reports/health.service.js';
import { createLiveService } from './reports/live.service.js';
import { createMonthService } from './reports/month.service.js';
import { createWeekService } from './reports/week.service.js';
import { createAvailabilityService } from './reservations/availability.service.js';
import { createReservationService } from './reservations/reservation.service.js';
import { createReservationChangeService } from './reservations/reservationChange.service.js';
import { createReservationStartService } from './reservations/reservationStart.service.js';
import { createReservationWatchService } from './reservations/reservationWatch.service.js';
import { createFeedbackService } from './rides/feedback.service.js';
import { createRideMover } from './rides/moveRide.js';
import { createOutageService } from './rides/outage.service.js';
import { createRideMessageService } from './rides/rideMessage.service.js';
import { createRideNoteService } from './rides/rideNote.service.js';
import { createRideReaderService } from './rides/rideReader.service.js';
import { createRideSearchService } from './rides/rideSearch.service.js';
import { createRideStepService } from './rides/rideStep.service.js';
import { createShareService } from './rides/share.service.js';
import { createAlarmService } from './safety/alarm.service.js';
import { createAlarmResponseService } from './safety/alarmResponse.service.js';
import { createCancelledTripService } from './tracks/cancelledTrip.service.js';
import { createTapService } from './tracks/tap.service.js';
import { createTrackService } from './tracks/track.service.js';
import { createTrackAlertService } from './tracks/trackAlert.service.js';
import { createWaitingPlaceService } from './waiting/waitingPlace.service.js';

/** Every service is handed what it uses by name, and can use only those above it. */
export function createServices({
  db,
  longSweepDb,
  bus,
  clock,
  logger,
  background,
  documents,
  smsLimits,
  smsSender,
  pushSender,
  routeEngine,
  geocoder,
  mapBounds,
}) {
  const planningLease = createPlanningLease({ db, background });

  // The company
  const opsLog = createOpsLogService({ db, clock });
  const companySettings = createCompanySettingsService({ db, bus, opsLog });
  const areas = createAreaService({ db, bus, clock, mapBounds, opsLog });
  const placeEdits = createPlaceEditService({ db, bus, background, opsLog, geocoder, routeEngine });

  // Pushes and texts
  const sms = createSmsService({ db, clock, logger, smsLimits, smsSender });
  const pushes = createPushService({ db, clock, pushSender });
  const rideLinks = createRideLinkService({ db, clock });
  const notifier = createNotifier({ db, bus, clock, background, pushes, sms, rideLinks });
  const rideNotifications = createRideNotificationService({ notifier });
  const announcements = createAnnouncementService({ db, bus, clock, opsLog, notifier });

  // Alarms
  const alarms = createAlarmService({ db, bus, clock, placeEdits });
  const alarmResponses = createAlarmResponseService({ db, bus, clock, opsLog, notifier });

  // Signing in
  const sessions = createSessionService({ db, bus, clock, background });
  const knownDevices = createKnownDeviceService({ db, clock });
  const dormancy = createDormancyService({ db, clock, sessions });
  const codeLimits = createCodeLimitService({ db, clock, logger, smsLimits });
  const signInCodes = createSignInCodeService({ db, clock, sms, codeLimits, dormancy });
  const auth = createAuthService({ db, clock, sessions, knownDevices, dormancy, signInCodes });
  const staff = createStaffService({ db, clock, opsLog, sessions, dormancy });
  const numberChanges = createNumberChangeService({
    db,
    clock,
    opsLog,
    sessions,
    dormancy,
    signInCodes,
    staff,
  });

  // Tracks, and the times learned from them
  const driveTimes = createDriveTimeService({ db, bus, clock, routeEngine, companySettings });
  const trackAlerts = createTrackAlertService({ db, clock, areas, opsLog, planningLease });
  const tracks = createTrackService({ db, clock, opsLog, trackAlerts });
  const cancelledTrips = createCancelledTripService({ db, clock });
  const taps = createTapService({ db, clock, background, cancelledTrips, driveTimes, trackAlerts });

  // Rides
  const { withLockedRide, moveRide } = createRideMover({
    db,
    bus,
    clock,
    opsLog,
    taps,
    rideNotifications,
  });
  const outages = createOutageService({ db, clock, logger, moveRide });
  const carUse = createCarUseService({ db, bus, clock });
  const chargeQuestions = createChargeQuestionService({ db, bus, clock });
  const separations = createSeparationService({ db, bus, clock, opsLog });
  const rideSteps = createRideStepService({
    db,
    clock,
    alarms,
    chargeQuestions,
    carUse,
    taps,
    separations,
    withLockedRide,
    moveRide,
  });
  const rideMessages = createRideMessageService({ db, clock, notifier, withLockedRide, moveRide });
  const rideReader = createRideReaderService({ db, clock });
  const rideSearch = createRideSearchService({ db, rideReader });
  const shares = createShareService({ db, rideReader });
  const rideNotes = createRideNoteService({ db, clock, opsLog });
  const feedback = createFeedbackService({
    db,
    clock,
    opsLog,
    rideNotes,
    separations,
    withLockedRide,
    moveRide,
  });

  // Reservations
  const availability = createAvailabilityService({ db, clock });
  const reservationChanges = createReservationChangeService({ db, bus, clock, notifier });
  const reservationStarts = createReservationStartService({
    db,
    bus,
    clock,
    areas,
    reservationChanges,
  });
  const reservationWatch = createReservationWatchService({
    db,
    bus,
    clock,
    background,
    areas,
    outages,
    reservationChanges,
  });

  // Dispatch
  const roads = createRoadService({ db, clock, routeEngine, driveTimes });
  const roadPlanner = createRoadPlanner(roads);
  const assignments = createAssignmentService({
    db,
    bus,
    clock,
    background,
    outages,
    withLockedRide,
    moveRide,
  });
  const dispatch = createDispatchService({
    db,
    bus,
    clock,
    logger,
    background,
    planningLease,
    outages,
    roadPlanner,
    assignments,
    reservationStarts,
  });
  const carChoices = createCarChoiceService({ db, clock, placeEdits, roads });
  const carReplacements = createCarReplacementService({
    db,
    clock,
    assignments,
    carChoices,
    carUse,
    withLockedRide,
  });
  const pickupTimes = createPickupTimeService({ db, clock, areas, roadPlanner, reservationStarts });

  // Where to wait
  const demand = createDemandService({ db, clock, placeEdits, routeEngine, areas });
  const waitingPlaces = createWaitingPlaceService({
    db,
    bus,
    clock,
    routeEngine,
    planningLease,
    demand,
  });

  // Booking
  const places = createPlaceService({ db, areas, placeEdits });
  const quotes = createQuoteService({ db, clock, areas, roads, pickupTimes, availability });
  const callers = createCallerService({ db, clock, dormancy, quotes });
  const bookings = createBookingService({ db, bus, clock, quotes, callers });
  const reservations = createReservationService({
    db,
    clock,
    areas,
    roads,
    opsLog,
    callers,
    bookings,
    availability,
    reservationChanges,
  });
  const rebookings = createRebookingService({ db, quotes, bookings, withLockedRide, moveRide });

  // Money
  const ledger = createLedgerService({ db, clock });
  const receipts = createReceiptService({ db, documents });
  const payments = createPaymentService({
    db,
    clock,
    ledger,
    receipts,
    chargeQuestions,
    withLockedRide,
    moveRide,
  });
  const corrections = createCorrectionService({ db, clock, ledger, withLockedRide, moveRide });
  const dayClose = createDayCloseService({ db, clock, documents });

  // The fleet
  const tracking = createTrackingService({ db, bus, clock, background, roads, cancelledTrips });
  const timeClock = createTimeClockService({ db, bus, clock, background });
  const timesheets = createTimesheetService({ db, bus, clock, documents, opsLog });
  const shifts = createShiftService({ db, bus, clock, assignments, carUse, timeClock });
  const nextShift = createNextShiftService({ db, clock });
  const driverPhones = createDriverPhoneService({ db, bus, shifts, tracking });
  const vehicles = createVehicleService({ db, bus, clock, opsLog, assignments });
  const deactivations = createDeactivationService({ db, bus, clock, background, sessions, shifts });
  const drivers = createDriverService({
    db,
    bus,
    clock,
    opsLog,
    staff,
    shifts,
    timeClock,
    deactivations,
  });
  const carWarnings = createCarWarningService({ db, bus, clock, notifier });

  // Closing accounts
  const accounts = createAccountService({ db, clock, sessions, reservationChanges });
  const riders = createRiderService({ db, clock, opsLog, accounts, reservationChanges });
  const deletionByCode = createDeletionByCodeService({ db, accounts, dormancy, signInCodes });
  const textErasure = createTextErasureService({ db });
  const erasure = createErasureService({ db, clock, textErasure });
  const erasureSweeps = createErasureService({
    db: longSweepDb,
    clock,
    textErasure: createTextErasureService({ db: longSweepDb }),
  });
  const deletions = createDeletionService({ db, clock, opsLog, erasure });

  // Reports
  const live = createLiveService({ db, clock });
  const alerts = createAlertService({ db, clock, codeLimits, reservationWatch });
  const figures = createFigureService({ db, clock, companySettings, driveTimes });
  const weeks = createWeekService({ db, clock });
  const months = createMonthService({ db, clock, documents });
  const health = createHealthService({ db, bus, routeEngine });

  return {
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
    carWarnings,
    companySettings,
    corrections,
    dayClose,
    deactivations,
    deletionByCode,
    deletions,
    demand,
    dispatch,
    driverPhones,
    drivers,
    erasure,
    erasureSweeps,
    feedback,
    figures,
    health,
    live,
    months,
    nextShift,
    notifier,
    numberChanges,
    opsLog,
    outages,
    payments,
    pickupTimes,
    placeEdits,
    places,
    planningLease,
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
    riders,
    roads,
    separations,
    sessions,
    shares,
    shifts,
    staff,
    timeClock,
    timesheets,
    trackAlerts,
    tracking,
    tracks,
    vehicles,
    waitingPlaces,
    weeks,
  };
}
