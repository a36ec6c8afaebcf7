import { CITY_CENTRE } from '@tyari/common/city.js';
import { momentAt, wallClockAt } from '@tyari/common/cityTime.js';
import { DAY, HOUR, MINUTE, SECOND } from '@tyari/common/limits.js';
import { randomLcg, randomLogNormal } from 'd3-random';
import fc from 'fast-check';
import { readTrips } from '../../../bench/arrivalTimes/readTrips.js';
import { predictInTurn, replay } from '../../../bench/arrivalTimes/replay.js';
import { flatMetres } from '../../maps/shapes.js';
import {
  applyUpdate,
  driveTimer,
  untrainedModel,
  updateFrom,
} from '../../services/driveTimes/driveTimeModel.js';

const MONDAY = momentAt('2027-03-01').getTime();
const NOON = MONDAY + 12 * HOUR;

const spotAt = (east, north) => ({
  lat: CITY_CENTRE.lat + north / 111_000,
  lng: CITY_CENTRE.lng + east / 111_000,
});

function driveBetween(from, to) {
  const metres = Math.round(1.3 * flatMetres(from, to));
  return { from, to, metres, seconds: Math.round(metres / 8) };
}
const IN_THE_EAST = driveBetween(spotAt(2000, -1500), spotAt(2500, 1500));
const IN_THE_WEST = driveBetween(spotAt(-2000, -1500), spotAt(-2500, 1500));

function driven(drive, startedAt, factor) {
  const actualSeconds = drive.seconds * factor;
  return { ...drive, startedAt, endedAt: startedAt + actualSeconds * SECOND, actualSeconds };
}

/** Drives all over town up to `until`, which take `factorOf` the engine's time, give or take 15%. */
function traffic(factorOf, { count = 2000, until = MONDAY, everyMs = 10 * MINUTE } = {}) {
  const random = randomLcg(count);
  const noise = randomLogNormal.source(random)(0, 0.15);
  const anySpot = () => spotAt(8000 * random() - 4000, 8000 * random() - 4000);
  return Array.from({ length: count }, (_, index) => {
    const [drive, at] = [driveBetween(anySpot(), anySpot()), until - (count - index) * everyMs];
    return driven(drive, at, factorOf(drive, at) * noise());
  });
}

function trainedOn(timings, { etaScale = 1, model = untrainedModel() } = {}) {
  for (const timing of timings) {
    const update = updateFrom(model, timing, etaScale);
    if (update) applyUpdate(model, update);
  }
  return model;
}

const factorIn = (model, { at = NOON, etaScale = 1, drive = IN_THE_EAST } = {}) =>
  driveTimer(model, { at, etaScale }).secondsOf(drive) / drive.seconds;

const anyOffset = fc.integer({ min: -9000, max: 9000 });
const anySpot = fc.tuple(anyOffset, anyOffset).map((offsets) => spotAt(...offsets));
const anyScale = fc.integer({ min: 50, max: 300 }).map((percent) => percent / 100);

describe('the model of drive times', () => {
  test("with no data, gives the engine's time at ops' scale", () => {
    fc.assert(
      fc.property(anySpot, anySpot, anyScale, (from, to, etaScale) => {
        const drive = driveBetween(from, to);
        const { secondsOf } = driveTimer(untrainedModel(), { at: NOON, etaScale });
        expect(secondsOf(drive)).toBe(Math.round(drive.seconds * etaScale));
      }),
    );
  });

  test('learns a rush hour on workdays, and not in the weekend', () => {
    const isRush = (time) => time.getDay() % 6 > 0 && [7, 8].includes(time.getHours());
    const model = trainedOn(traffic((_, at) => (isRush(wallClockAt(at)) ? 1.8 : 1)));

    expect(factorIn(model, { at: MONDAY + 8 * HOUR })).toBeGreaterThan(1.6);
    expect(factorIn(model, { at: MONDAY + 3 * HOUR })).toBeLessThan(1.1);
    expect(factorIn(model, { at: MONDAY + 6 * DAY + 8 * HOUR })).toBeLessThan(1.15);
  });

  test('learns a slow part of town', () => {
    const shareInEast = ({ from, to }) =>
      [from, to].filter(({ lng }) => lng > CITY_CENTRE.lng).length / 2;
    const model = trainedOn(traffic((drive) => 1.6 ** shareInEast(drive)));

    expect(factorIn(model, { drive: IN_THE_EAST })).toBeGreaterThan(1.45);
    expect(factorIn(model, { drive: IN_THE_WEST })).toBeLessThan(1.1);
  });

  test('shows rain after a dozen drives, and has forgotten it the next morning', () => {
    const model = trainedOn(traffic(() => 1, { until: NOON - HOUR }));
    const morning = { at: NOON + 20 * HOUR };
    const [dry, dryMorning] = [factorIn(model), factorIn(model, morning)];
    trainedOn(
      traffic(() => 1.5, { count: 12, until: NOON - 15 * MINUTE, everyMs: 2 * MINUTE }),
      { model },
    );

    expect(factorIn(model) / dry).toBeGreaterThan(1.2);
    expect(factorIn(model, morning) / dryMorning).toBeLessThan(1.05);
  });

  test.each([0, 20, 2000])('is not wrecked by five wild drives after %i good ones', (count) => {
    const model = trainedOn(traffic(() => 1, { count, until: NOON - 3 * HOUR }));
    const before = factorIn(model);
    trainedOn(
      [7, 500, 0.01, 6, 40].map((factor) => driven(IN_THE_EAST, NOON - 2 * HOUR, factor)),
      { model },
    );

    expect(Math.abs(factorIn(model) / before - 1)).toBeLessThan(0.2);
  });

  test("takes over from ops' scale, and again after they turn it", () => {
    const [first, next] = [MONDAY - DAY, MONDAY].map((until) =>
      traffic(() => 1.3, { count: 150, until }),
    );
    const model = trainedOn(first, { etaScale: 2 });
    const learned = factorIn(trainedOn(first));
    expect(factorIn(model, { etaScale: 2 })).toBeCloseTo(learned, 2);

    expect(factorIn(model, { etaScale: 3 })).toBeCloseTo(1.5 * learned, 2);
    trainedOn(next, { etaScale: 3, model });
    expect(factorIn(model, { etaScale: 3 })).toBeCloseTo(
      factorIn(trainedOn([...first, ...next])),
      2,
    );
  });

  test("never times a drive below the planner's best case, even where roads are quick", () => {
    const model = trainedOn(traffic(({ from }) => (from.lng > CITY_CENTRE.lng ? 0.4 : 2)));

    fc.assert(
      fc.property(anySpot, anySpot, anyScale, fc.nat(7 * DAY), (from, to, etaScale, ms) => {
        const { secondsOf, leastSeconds } = driveTimer(model, { at: MONDAY + ms, etaScale });
        return secondsOf(driveBetween(from, to)) >= leastSeconds(flatMetres(from, to));
      }),
    );
  });
});

describe('replaying trips', () => {
  test('predicts a trip only from those that had ended', () => {
    const timings = traffic(() => 1, { count: 200, everyMs: MINUTE });
    const { startedAt } = timings[150];
    const slower = (isChanged) =>
      predictInTurn(
        timings.map((each) => (isChanged(each) ? driven(each, each.startedAt, 3) : each)),
      )[150];

    expect(slower(({ endedAt }) => endedAt > startedAt)).toBe(slower(() => false));
    expect(slower(({ endedAt }) => endedAt <= startedAt)).toBeGreaterThan(slower(() => false));
  });

  test('judges the last 30% by the best scale of the first 70%', () => {
    const factors = [1, 2, 2, 2, 2, 2, 7, 3, 3, 3];
    const timings = factors.map((factor, index) =>
      driven(IN_THE_EAST, MONDAY + index * DAY, factor),
    );
    const { seconds } = IN_THE_EAST;

    expect(replay(timings.toReversed())).toEqual({
      judged: 3,
      scale: 2,
      oneScale: seconds,
      learned: 2 * seconds,
    });
  });
});

describe('a file of trips', () => {
  const HEADER = 'startedAt,fromLat,fromLng,toLat,toLng,seconds';
  const ROW = '2027-03-01T12:00:00-03:00,5.8,-55.1,5.9,-55.2,600';
  const read = (text) => readTrips(Buffer.from(text));

  test.each([
    `${HEADER}\n${ROW}`,
    `\ufeffMarch\r\n\r\n${HEADER.toUpperCase()}\r\n,,,,,\r\n ${ROW.replaceAll(',', ' , ')}\r\n\r\n`,
    'Seconds;car;started_at;from lat;from lng;to lat;to lng\n600;"a;b";2027-03-01 15:00Z;5,8;-55,1;5,9;-55,2',
  ])('is read from %j', (text) => {
    expect(read(text)).toEqual([
      {
        from: { lat: 5.8, lng: -55.1 },
        to: { lat: 5.9, lng: -55.2 },
        startedAt: NOON,
        endedAt: NOON + 10 * MINUTE,
        actualSeconds: 600,
      },
    ]);
  });

  test.each([
    [ROW, 'No line names the columns'],
    [`${HEADER}\n${ROW.replace('-03:00', '')}`, 'Line 2: startedAt'],
    [`${HEADER}\n${ROW}\n${ROW.replace('5.9', '')}`, 'Line 3: toLat'],
    [`${HEADER}\n${ROW.replace('600', '"1,512"')}`, 'no thousands separator'],
  ])('is refused with the cause: %j', (text, cause) => {
    expect(() => read(text)).toThrow(cause);
  });
});
