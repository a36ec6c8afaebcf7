import { defineAlarm } from './alarm.model.js';
import { defineAnnouncement } from './announcement.model.js';
import { defineDeviceToken } from './deviceToken.model.js';
import { defineDriver } from './driver.model.js';
import { defineDriverPhoto } from './driverPhoto.model.js';
import { defineEarlierNumber } from './earlierNumber.model.js';
import { defineKnownDevice } from './knownDevice.model.js';
import { defineLedgerEntry } from './ledgerEntry.model.js';
import { defineNotification } from './notification.model.js';
import { defineOpsLog } from './opsLog.model.js';
import { definePayment } from './payment.model.js';
import { definePlaceEdit } from './placeEdit.model.js';
import { definePushTicket } from './pushTicket.model.js';
import { defineQuote } from './quote.model.js';
import { defineRating } from './rating.model.js';
import { defineReceipt } from './receipt.model.js';
import { defineReceiptLink } from './receiptLink.model.js';
import { defineReplacedCar } from './replacedCar.model.js';
import { defineReservation } from './reservation.model.js';
import { defineRide } from './ride.model.js';
import { defineRideEvent } from './rideEvent.model.js';
import { defineRideNote } from './rideNote.model.js';
import { defineRiderNote } from './riderNote.model.js';
import { defineSavedPlace } from './savedPlace.model.js';
import { defineSentText } from './sentText.model.js';
import { defineSeparatedPair } from './separatedPair.model.js';
import { defineServiceArea } from './serviceArea.model.js';
import { defineSession } from './session.model.js';
import { defineSettings } from './settings.model.js';
import { defineShift } from './shift.model.js';
import { defineSignInCode } from './signInCode.model.js';
import { defineTrackAlert } from './trackAlert.model.js';
import { defineTripShare } from './tripShare.model.js';
import { defineUser } from './user.model.js';
import { defineVehicle } from './vehicle.model.js';
import { alertQueries } from './queries/alert.queries.js';
import { callerQueries } from './queries/caller.queries.js';
import { dayCloseQueries } from './queries/dayClose.queries.js';
import { deliveryFaultQueries } from './queries/deliveryFault.queries.js';
import { demandQueries } from './queries/demand.queries.js';
import { driveTimeQueries } from './queries/driveTime.queries.js';
import { figureQueries } from './queries/figure.queries.js';
import { ledgerQueries } from './queries/ledger.queries.js';
import { liveQueries } from './queries/live.queries.js';
import { monthQueries } from './queries/month.queries.js';
import { outageQueries } from './queries/outage.queries.js';
import { planningQueries } from './queries/planning.queries.js';
import { riderQueries } from './queries/rider.queries.js';
import { trackQueries } from './queries/track.queries.js';
import { weekQueries } from './queries/week.queries.js';

function associate({ DeviceToken, Driver, Session, Shift, User, Vehicle }) {
  DeviceToken.belongsTo(Session, { as: 'session', foreignKey: 'sessionId' });
  Driver.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  Driver.belongsTo(Vehicle, { as: 'vehicle', foreignKey: 'vehicleId' });
  Shift.belongsTo(Driver, { as: 'driver', foreignKey: 'driverId' });
}

/** The queries that belong to no one model. */
const queriesAcrossTables = ({ sql }) => ({
  alerts: alertQueries(sql),
  callers: callerQueries(sql),
  dayClose: dayCloseQueries(sql),
  deliveryFaults: deliveryFaultQueries(sql),
  demand: demandQueries(sql),
  driveTimes: driveTimeQueries(sql),
  figures: figureQueries(sql),
  ledger: ledgerQueries(sql),
  live: liveQueries(sql),
  month: monthQueries(sql),
  outages: outageQueries(sql),
  planning: planningQueries(sql),
  riders: riderQueries(sql),
  tracks: trackQueries(sql),
  week: weekQueries(sql),
});

/** The models on one connection. Their constraints and defaults live in migrations/. */
export function defineModels(connection) {
  const models = {
    Alarm: defineAlarm(connection),
    Announcement: defineAnnouncement(connection),
    DeviceToken: defineDeviceToken(connection),
    Driver: defineDriver(connection),
    DriverPhoto: defineDriverPhoto(connection),
    EarlierNumber: defineEarlierNumber(connection),
    KnownDevice: defineKnownDevice(connection),
    LedgerEntry: defineLedgerEntry(connection),
    Notification: defineNotification(connection),
    OpsLog: defineOpsLog(connection),
    Payment: definePayment(connection),
    PlaceEdit: definePlaceEdit(connection),
    PushTicket: definePushTicket(connection),
    Quote: defineQuote(connection),
    Rating: defineRating(connection),
    Receipt: defineReceipt(connection),
    ReceiptLink: defineReceiptLink(connection),
    ReplacedCar: defineReplacedCar(connection),
    Reservation: defineReservation(connection),
    Ride: defineRide(connection),
    RideEvent: defineRideEvent(connection),
    RideNote: defineRideNote(connection),
    RiderNote: defineRiderNote(connection),
    SavedPlace: defineSavedPlace(connection),
    SentText: defineSentText(connection),
    SeparatedPair: defineSeparatedPair(connection),
    ServiceArea: defineServiceArea(connection),
    Session: defineSession(connection),
    Settings: defineSettings(connection),
    Shift: defineShift(connection),
    SignInCode: defineSignInCode(connection),
    TrackAlert: defineTrackAlert(connection),
    TripShare: defineTripShare(connection),
    User: defineUser(connection),
    Vehicle: defineVehicle(connection),
  };
  associate(models);
  return { ...models, ...queriesAcrossTables(connection), ...connection };
}
