import { HERMITAGE_MALL, TORARICA } from '../../../test/support/places.js';
import { FIRST_SERVICE_AREA } from '../../migrations/006-first-service-area.js';

const DESK = 'manager dispatcher';
const BOOKS = 'manager bookkeeper';
const OPS = 'manager dispatcher bookkeeper';
const SIGNED_IN = `rider driver ${OPS}`;
const ANYONE = `stranger ${SIGNED_IN}`;

const NO_ONES_ID = '00000000-0000-4000-8000-000000000000';
const point = { lat: TORARICA.lat, lng: TORARICA.lng };
const login = { phone: '7412345', code: '123456', language: 'nl' };
const days = { from: '2027-01-01', to: '2027-01-02' };
const list = { q: 'a', status: '', cursor: '' };
const car = { model: 'Leaf', plate: 'PX 1', colour: 'Red' };
const area = { name: 'North', polygon: FIRST_SERVICE_AREA, active: true };
const mapPlace = { name: 'Inn', otherNames: [], category: 'hotel', ...point, hidden: false };
const driver = {
  phone: '7410001',
  fullName: 'New Driver',
  vehicleId: null,
  workPhone: '7410002',
  vettedOn: '2026-01-01',
  hours: { start: '07:00', end: '15:00', days: [1] },
  convertRider: false,
};

/** Each route as [who may call it, a sound body or query]. The guard tests fail if one is missing. */
const ROUTES = {
  'GET /': [ANYONE],
  'GET /privacy': [ANYONE],
  'GET /delete-account': [ANYONE],
  'POST /delete-account': [ANYONE, { phone: '7410009', code: login.code }],
  'GET /site/:file': [ANYONE],
  'GET /receipt/:token': [ANYONE],
  'GET /health': [ANYONE],
  'GET /service': [ANYONE],
  'GET /admin': [ANYONE],
  'GET /admin/{*page}': [ANYONE],
  'GET /map/style.json': [ANYONE],
  'GET /map/tiles/:version/:z/:x/:y.pbf': [ANYONE],
  'GET /map/glyphs/:fontStack/:range.pbf': [ANYONE],
  'GET /photos/:id': [ANYONE],
  'GET /share/:token': [ANYONE],
  'GET /share/:token/trip': [ANYONE],
  'POST /auth/code': [ANYONE, { phone: login.phone, language: 'nl' }],
  'POST /auth/verify': [ANYONE, login],
  'POST /auth/ops-verify': [ANYONE, login],

  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, { firstName: 'Mo', language: 'nl' }],
  'DELETE /me': ['rider driver'],
  'PUT /me/device-token': [SIGNED_IN, { token: 'device', platform: 'ios' }],
  'GET /places': [SIGNED_IN, { q: 'mall', ...point }],
  'GET /places/reverse': [SIGNED_IN, point],
  'GET /rides': ['rider driver', { cursor: '1' }],
  'GET /rides/current': ['rider driver'],
  'GET /announcement': ['rider driver'],
  'POST /rides/:id/messages': ['rider driver', { code: 'coming_out' }],
  'POST /alarms': ['rider driver', { ...point, ageMs: 0 }],
  'GET /rides/:id': [SIGNED_IN],
  'GET /rides/:id/receipt.pdf': [`rider ${OPS}`, { number: 'TY-0000001', language: 'nl' }],
  'GET /rides/:id/credit-note.pdf': [`rider ${OPS}`, { number: 'CN-0000001', language: 'nl' }],
  'POST /rides/:id/cancel': [`rider driver ${DESK}`, { reason: 'Rain' }],

  'GET /places/recent': ['rider'],
  'POST /me/phone/code': ['rider', { phone: '7410004' }],
  'PUT /me/phone': ['rider', { phone: '7410005', code: login.code, replaceAccount: false }],
  'GET /me/places': ['rider'],
  'POST /me/places': ['rider', { kind: 'other', name: 'Gym', place: TORARICA }],
  'PATCH /me/places/:id': ['rider', { name: 'Gym', place: TORARICA }],
  'DELETE /me/places/:id': ['rider'],
  'GET /cars/nearest': ['rider', point],
  'GET /cars/expected': ['rider'],
  'POST /quotes': ['rider', { pickup: TORARICA, dropoff: HERMITAGE_MALL }],
  'GET /reservations': ['rider'],
  'POST /reservations': [`rider ${DESK}`, { quoteId: NO_ONES_ID, pickupNote: 'Gate' }],
  'PATCH /reservations/:id': [`rider ${DESK}`, { pickupAt: '2027-01-31T07:30-03:00' }],
  'POST /reservations/:id/cancel': [`rider ${DESK}`],
  'POST /rides': ['rider', { quoteId: NO_ONES_ID, pickupNote: 'Gate' }],
  'POST /rides/:id/rating': ['rider', { stars: 4, feedback: 'Fine' }],
  'POST /rides/:id/feedback': ['rider', { feedback: 'Fine' }],
  'PUT /rides/:id/pickup-note': ['rider', { pickupNote: 'Gate' }],
  'POST /rides/:id/share': ['rider'],
  'DELETE /rides/:id/share': ['rider'],

  'GET /driver/shift': ['driver'],
  'PUT /driver/shift': ['driver', { onShift: true, ...point, batteryPercent: 50 }],
  'PATCH /driver/shift': ['driver', { pause: 'break', batteryPercent: 50 }],
  'POST /driver/location': ['driver', { ...point, ageMs: 0 }],
  'PUT /driver/phone': ['driver', { asksIfCharged: true }],
  'GET /driver/today': ['driver'],
  'GET /driver/shifts': ['driver', { cursor: '' }],
  'POST /rides/:id/decline': ['driver'],
  'POST /rides/:id/status': ['driver', { status: 'arrived', ageMs: 0 }],
  'POST /rides/:id/track': ['driver', { fixes: [{ ...point, at: '2027-01-01T12:00:00Z' }] }],
  'POST /rides/:id/card-declined': ['driver'],
  'POST /rides/:id/not-charged': ['driver'],
  'POST /rides/:id/payment': [`driver ${DESK}`, { amount: '5.00', approvalRef: '1234', ageMs: 0 }],

  'GET /ops/live': [DESK],
  'GET /ops/alerts': [DESK],
  'POST /ops/alarms/:id/take': [DESK],
  'POST /ops/alarms/:id/close': [DESK, { note: 'Safe' }],
  'GET /ops/announcements': [DESK],
  'POST /ops/announcements': [DESK, { audience: 'riders', en: 'Rain', nl: 'Regen', minutes: 30 }],
  'DELETE /ops/announcements/:id': [DESK],
  'GET /ops/choices/:kind': [OPS],
  'GET /ops/pickup-times': [OPS],
  'GET /ops/figures': [OPS, { day: days.from }],
  'GET /ops/day-close': [BOOKS, { ...days, cursor: '' }],
  'GET /ops/day-close/entries': [BOOKS, { ...days, driverId: '', kind: '', cursor: '' }],
  'GET /ops/day-close.csv': [BOOKS, days],
  'GET /ops/day-close.xlsx': [BOOKS, days],
  'GET /ops/shifts.xlsx': [BOOKS, { ...days, driverId: '' }],
  'GET /ops/reports/week': [OPS, { to: days.to }],
  'GET /ops/reports/month': [BOOKS, { month: '2027-01' }],
  'GET /ops/reports/month.xlsx': [BOOKS, { month: '2027-01' }],
  'GET /ops/rides': [OPS, { ...list, ...days, driverId: '' }],
  'GET /ops/callers': [DESK, { phone: '7410004' }],
  'GET /ops/reservations': [DESK],
  'POST /ops/quotes': [
    DESK,
    {
      phone: '7410004',
      firstName: 'Mo',
      language: 'nl',
      pickup: TORARICA,
      dropoff: HERMITAGE_MALL,
    },
  ],
  'POST /ops/rides': [
    DESK,
    { quoteId: '00000000-0000-4000-8000-000000000000', pickupNote: 'Gate' },
  ],
  'GET /ops/rides/:id': [OPS],
  'POST /ops/rides/:id/refund': ['manager', { amount: '1.00', reason: 'Late', slipAt: '' }],
  'POST /ops/rides/:id/reverse': ['manager', { reason: 'No slip' }],
  'POST /ops/rides/:id/slip-amount': ['manager', { amount: '21.06', reason: 'Mistyped' }],
  'POST /ops/rides/:id/waive': [DESK, { reason: 'Flat tyre' }],
  'GET /ops/rides/:id/track': [DESK],
  'GET /ops/rides/:id/track.gpx': [DESK],
  'GET /ops/rides/:id/track-alerts': [DESK],
  'POST /ops/track-alerts/:id/check': [DESK],
  'POST /ops/rides/:id/notes': [DESK, { text: 'Lost phone' }],
  'GET /ops/rides/:id/cars': [DESK],
  'POST /ops/rides/:id/assign': [DESK, { driverId: null }],
  'POST /ops/rides/:id/book-again': [DESK],
  'PUT /ops/rides/:id/kept-apart': [DESK, { keptApart: true }],
  'GET /ops/riders': [DESK, { phone: login.phone }],
  'GET /ops/riders/:id': [DESK],
  'POST /ops/riders/:id/notes': [DESK, { text: 'Has a dog' }],
  'POST /ops/riders/:id/block': [DESK, { reason: 'Threats' }],
  'POST /ops/riders/:id/unblock': [DESK, { reason: 'Apologised' }],
  'POST /ops/riders/:id/phone/code': [DESK, { phone: '7410006' }],
  'PUT /ops/riders/:id/phone': [DESK, { phone: '7410007', code: login.code }],
  'GET /ops/feedback': [DESK, { ...days, stars: 1, handled: false, driverId: '', cursor: '' }],
  'PATCH /ops/feedback/:id': [DESK, { handled: true, note: 'Called' }],
  'GET /ops/drivers': [OPS, list],
  'GET /ops/drivers/:id': [OPS],
  'PUT /ops/drivers/:id/pause': [DESK, { paused: false }],
  'PUT /ops/drivers/:id/car': [DESK, { vehicleId: NO_ONES_ID }],
  'GET /ops/shifts': [BOOKS, { ...days, driverId: '', cursor: '' }],
  'PATCH /ops/shifts/:id': ['manager', { startedAt: '2027-01-01T10:00Z', breakMinutes: 30 }],
  'POST /ops/drivers/:id/absences': [DESK, days],
  'DELETE /ops/drivers/:id/absences': [DESK],
  'POST /ops/drivers/:id/end-shift': [DESK],
  'POST /ops/drivers': ['manager', driver],
  'PATCH /ops/drivers/:id': ['manager', driver],
  'POST /ops/drivers/:id/deactivate': ['manager', { despiteRide: false }],
  'GET /ops/vehicles': [OPS, list],
  'POST /ops/vehicles': ['manager', car],
  'PATCH /ops/vehicles/:id': ['manager', car],
  'PUT /ops/vehicles/:id/service': [DESK, { outOfService: false }],
  'POST /ops/areas': ['manager', area],
  'PATCH /ops/areas/:id': ['manager', area],
  'GET /ops/places': ['manager', { q: 'a', cursor: '' }],
  'POST /ops/places': ['manager', mapPlace],
  'PATCH /ops/places/:id': ['manager', mapPlace],
  'PATCH /ops/settings': [
    'manager',
    { dispatchPhone: '471234', companyName: 'Tyari', etaScale: 1 },
  ],
  'GET /ops/accounts': ['manager', { cursor: '' }],
  'POST /ops/accounts': ['manager', { phone: '7410003', firstName: 'Mo', convertRider: false }],
  'GET /ops/deletions': ['manager', { cursor: '' }],
  'GET /ops/log': ['manager', { actorId: '', subjectType: '', cursor: '' }],
};

/** The app's own routes, each with its entry. A manager's that takes no fields needs none. */
export const routesOf = (app) =>
  app.router.stack.flatMap(({ route }) => {
    if (!route) return [];
    const [method] = Object.keys(route.methods);
    const name = `${method.toUpperCase()} ${route.path}`;
    const [roles, fields] = ROUTES[name] ?? (route.path.startsWith('/ops/') ? ['manager'] : []);
    if (!roles) throw new Error(`${name} is missing from the route table`);
    return { name, method, path: route.path, roles: roles.split(' '), fields };
  });

/** Calls a route, with the fields as its query or its body. */
export function callRoute(user, { method, path }, { id, fields }) {
  const text = (value) =>
    encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
  const url = path.replace(/:\w+|\{.*\}/, () => text(id));
  if (method !== 'get') return user[method](url, fields);
  const query = Object.entries(fields ?? {}).map(([key, value]) => `${key}=${text(value)}`);
  return user.get(`${url}?${query.join('&')}`);
}
