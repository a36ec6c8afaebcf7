import { createApiClient, ok, takeNextStep } from '../../dev/apiClient.js';
import { HERMITAGE_MALL, northOf, TORARICA } from './places.js';
import { openTestSocket } from './socket.js';

/** Makes riders, drivers and ops who are signed in and act through the public API. */
export function createPeople({ url, db, services, clock, settle }) {
  let count = 0;

  async function addUser(role, { phone = `+597${8_100_000 + ++count}`, ...details }) {
    return signIn(await db.User.create({ phone, role, ...details, createdAt: clock.now() }));
  }

  async function signIn(user) {
    const token = await services.sessions.open(user);
    const api = createApiClient(url, token);
    return {
      ...api,
      id: user.id,
      phone: user.phone,
      token,
      /** The same person on a second phone. */
      signInAgain: () => signIn(user),
      ride: async (id = 'current') => (await ok(api.get(`/rides/${id}`))).ride,
      async openSocket(serverUrl = url) {
        const socket = await openTestSocket(serverUrl);
        socket.send({ type: 'auth', token });
        await socket.next('ready');
        return socket;
      },
      async allowPushes(pushToken = `device-of-${user.id}`) {
        await ok(api.put('/me/device-token', { token: pushToken, platform: 'android' }));
        return pushToken;
      },
    };
  }

  async function addRider(details) {
    const rider = await addUser('rider', { firstName: 'Anjali', ...details });

    const quote = async ({ pickup = TORARICA, dropoff = HERMITAGE_MALL } = {}) =>
      (await ok(rider.post('/quotes', { pickup, dropoff }))).quote;

    /** Books, lets dispatch run, and gives the ride as it then stands. */
    async function book({ pickupNote, ...trip } = {}) {
      const quoteId = (await quote(trip)).id;
      const { ride } = await ok(rider.post('/rides', { quoteId, pickupNote }));
      await settle();
      return rider.ride(ride.id);
    }

    return { ...rider, quote, book };
  }

  /** `record` sets columns of the driver, such as `hours` or `vehicleId`; `car` those of their vehicle. */
  async function addDriver({
    at = northOf(TORARICA, 600),
    onShift = true,
    fullName = 'Ravi Kensmil',
    phone,
    language,
    car,
    ...record
  } = {}) {
    const plate = `PE ${1000 + ++count}`;
    const driver = await addUser('driver', { firstName: fullName.split(' ')[0], phone, language });
    const vehicle = await db.Vehicle.create({
      model: 'BYD Dolphin',
      plate,
      colour: 'White',
      ...car,
    });
    await db.Driver.create({
      userId: driver.id,
      fullName,
      vehicleId: vehicle.id,
      vettedOn: '2026-01-05',
      trainedOn: '2026-01-19',
      ...record,
    });

    async function startShift() {
      await ok(driver.put('/driver/shift', { onShift: true, ...at }));
      await settle();
    }

    /** Takes the current ride through every step up to the given state. */
    async function driveTo(status) {
      let ride = await driver.ride();
      while (ride.status !== status) {
        ({ ride } = await ok(takeNextStep(driver, ride)));
        await settle();
      }
      return ride;
    }

    if (onShift) await startShift();
    return { ...driver, fullName, vehicle: vehicle.get(), startShift, driveTo };
  }

  const addOps = (details) =>
    addUser('ops', { firstName: 'Marlies', access: 'manager', ...details });

  return { addRider, addDriver, addOps };
}
