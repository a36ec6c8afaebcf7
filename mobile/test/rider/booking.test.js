import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodeRoute } from '@tyari/common/geo.js';
import { SECOND } from '@tyari/common/limits.js';
import { createRig, DROPOFF, pass, PICKUP, tap } from './riderRig.js';

const KFC = { ...DROPOFF, label: 'KFC', detail: 'Lalla Rookhweg, Uitvlugt' };
const ADDRESS = { lat: 5.83, lng: -55.16, label: 'Keizerstraat 12', kind: 'address' };

let rig;
beforeEach(async () => {
  rig = await createRig();
  rig.backend.answers['POST /quotes'] = ({ body }) => ({
    quote: {
      ...body,
      id: `quote-${rig.backend.sent('/quotes').length}`,
      distanceKm: '6.40',
      hailingFee: '1.50',
      distanceCharge: '10.56',
      minimumAdjustment: '0.00',
      total: '12.06',
      routeGeometry: encodeRoute([body.pickup, body.dropoff]),
      tripSeconds: 600,
      pickupSeconds: 1020,
    },
  });
  rig.backend.answers['POST /rides'] = ({ body: { pickupNote = null } }) => ({
    ride: rig.moveRide('requested', { pickupNote }),
  });
  await rig.launch();
});

async function choose(field, title, place) {
  rig.backend.answers['GET /places'] = () => ({ places: [place] });
  await tap(field);
  fireEvent.changeText(screen.getByLabelText(title), place.label);
  await pass(SECOND);
  await pass();
  await tap(place.label);
  await pass();
}

const rideTo = (place) => choose('Where to?', 'Where to?', place);
const lastQuoted = () => rig.backend.sent('/quotes').at(-1).body;
const writeNote = (text) => fireEvent.changeText(screen.getByPlaceholderText(/Green gate/), text);

test("a place's street is shown on the quote, and sent with it", async () => {
  await rideTo(KFC);
  expect(screen.getByText(KFC.detail)).toBeOnTheScreen();
  expect(lastQuoted()).toEqual({ pickup: PICKUP, dropoff: KFC });
});

test('the pickup time follows the cars while the fare stands still', async () => {
  await rideTo(KFC);
  expect(screen.getByText('Pickup in 17 min')).toBeOnTheScreen();

  rig.backend.answers['GET /cars/nearest'] = () => ({ pickupSeconds: null });
  await pass(11 * SECOND);
  expect(screen.getByRole('heading', { name: 'No car free right now' })).toBeOnTheScreen();
  expect(rig.backend.sent('/quotes')).toHaveLength(1);
});

test('Searching offers no new note until there is a driver, and loses none in the writing', async () => {
  await rideTo(KFC);
  await tap('Confirm ride');
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(screen.queryByText('Add a note for your driver')).toBeNull();

  await rig.hear({ type: 'ride.state', ride: rig.moveRide('assigned') });
  await tap('Add a note for your driver');
  writeNote('Blue house');
  await rig.hear({ type: 'ride.state', ride: rig.moveRide('requested') });
  expect(screen.getByDisplayValue('Blue house')).toBeOnTheScreen();
});

test('rebooking a cancelled reservation keeps its note, which Searching shows', async () => {
  const reservation = {
    id: 'reservation-1',
    status: 'cancelled',
    cancelReason: 'no_cars',
    pickupAt: '2027-01-16T09:00:00.000Z',
    pickup: PICKUP,
    dropoff: KFC,
    pickupNote: 'Blue house',
  };
  rig.backend.answers['GET /reservations'] = () => ({ reservations: [reservation] });
  rig.app.rider.reservations.refresh();
  await pass();
  await tap('History');
  await tap('Rebook');
  await pass();
  await tap('Confirm ride');

  expect(rig.backend.sent('POST /rides')[0].body.pickupNote).toBe('Blue house');
  expect(screen.getByLabelText('Edit your note: Blue house')).toBeOnTheScreen();
});

test('a note outlasts a new destination, but not a new pickup', async () => {
  await rideTo(KFC);
  await tap('Note');
  writeNote('Blue house');
  await tap('Done');
  await choose(/Change destination/, 'Where to?', DROPOFF);
  expect(screen.queryByText(/your note was removed/)).toBeNull();

  await choose(/Change pickup/, 'Pickup address', ADDRESS);
  expect(screen.getByText(/your note was removed/)).toBeOnTheScreen();
  await tap('Confirm ride');
  expect(rig.backend.sent('POST /rides')[0].body).toEqual({ quoteId: 'quote-3' });
});

test.each([
  ['far along its street', [[0.01, { label: 'Keizerstraat' }]], 'Keizerstraat 12'],
  [
    'to a shop in it',
    [[0.01, { label: 'Soeng', detail: 'Keizerstraat 90, Centrum' }]],
    'Keizerstraat 12',
  ],
  [
    'from there into a side street',
    [
      [0.01, { label: 'Keizerstraat 88' }],
      [0.0105, { label: 'Zwartenhovenbrugstraat' }],
    ],
    'Keizerstraat 12',
  ],
  ['across town', [[0.03, { label: 'Verlengde Keizerstraat' }]], 'Verlengde Keizerstraat'],
])('a typed address whose pin is moved %s', async (_, moves, label) => {
  await rideTo({ ...ADDRESS, needsPin: true });
  for (const [west, place] of moves) {
    rig.backend.answers['GET /places/reverse'] = () => ({ place });
    const [{ onPress }] = rig.Map.mock.calls.findLast(([map]) => map.onPress);
    act(() => onPress({ lat: ADDRESS.lat, lng: ADDRESS.lng - west }));
    await pass();
  }
  await tap('Confirm destination');
  expect(lastQuoted().dropoff.label).toBe(label);
});
