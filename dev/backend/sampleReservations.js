import { localDay, momentAt, plusDays, weekdayOf } from '@tyari/common/cityTime.js';
import { LANDMARKS } from '../../backend/data/landmarks.js';

const [TORARICA, HERMITAGE_MALL] = ['Torarica', 'Hermitage Mall'].map((words) => {
  const { name: label, lat, lng } = LANDMARKS.find(({ name }) => name.includes(words));
  return { label, lat, lng };
});

const TRIPS = [
  { time: '07:30', pickup: TORARICA, dropoff: HERMITAGE_MALL, pickupNote: 'Two suitcases.' },
  { time: '13:15', pickup: HERMITAGE_MALL, dropoff: TORARICA },
];
const FRIDAY = 5;

/** On the last weekday that is sure to be bookable, so that they stay listed for some days. */
export async function reserveSampleRides({ quotes, reservations }, riders, now) {
  const day = [6, 5, 4]
    .map((ahead) => plusDays(localDay(now), ahead))
    .find((each) => weekdayOf(each) <= FRIDAY);
  for (const [index, { time, pickupNote, ...ends }] of TRIPS.entries()) {
    const quote = await quotes.create(riders[index].id, { ...ends, pickupAt: momentAt(day, time) });
    await reservations.reserve(riders[index], { quoteId: quote.id, pickupNote });
  }
}
